import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import IconButton from "@components/IconButton";
import IconDisc from "@components/IconDisc";
import PasswordChangeScreen from "@components/PasswordChangeScreen";
import ScreenHeader from "@components/ScreenHeader";
import useIsShortWindow from "@hooks/useIsShortWindow";
import { signOut } from "@redux/thunks/sessionThunks";

/** The only screen of a member who signed in with a temporary password. */
const ChoosePassword = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isShortWindow = useIsShortWindow();

  const signOutButton = (
    <IconButton icon={LogOut} label={t("profile.logOut")} onPress={() => dispatch(signOut())} />
  );

  return (
    <PasswordChangeScreen header={<ScreenHeader leading="none" right={signOutButton} />}>
      <View style={styles.introduction}>
        {!isShortWindow && <IconDisc icon={KeyRound} tone="accent" size={56} />}
        <AppText role="heading" variant="title">
          {t("auth.choosePasswordTitle")}
        </AppText>
        <AppText color="textMuted">{t("auth.choosePasswordMessage")}</AppText>
      </View>
    </PasswordChangeScreen>
  );
};

export default ChoosePassword;

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingBottom: spacing.sm },
});
