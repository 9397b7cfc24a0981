import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import IconDisc from "@components/IconDisc";
import SharePasswordButton from "@components/member/SharePasswordButton";
import TemporaryPasswordCard from "@components/member/TemporaryPasswordCard";
import Notice from "@components/Notice";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useIsShortWindow from "@hooks/useIsShortWindow";
import routeNames from "@navigation/routeNames";

/** `member.temporaryPassword` is null when a retry finds the account already in use. */
const MemberCreated = ({ member }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const { userId, displayName, temporaryPassword } = member;

  return (
    <Screen
      glow="success"
      header={<ScreenHeader leading="close" title={t("members.newMember")} />}
      contentStyle={styles.content}
      footer={
        <BottomBar>
          {temporaryPassword && (
            <SharePasswordButton member={member} temporaryPassword={temporaryPassword} />
          )}
          <Button
            variant="secondary"
            label={t("members.openMember")}
            onPress={() => navigation.replace(routeNames.memberDetail, { userId })}
          />
        </BottomBar>
      }
    >
      <View style={styles.heading}>
        {!isShortWindow && <IconDisc icon={Check} tone="success" size={64} />}
        <AppText role="heading" variant="title" align="center">
          {t("members.created")}
        </AppText>
        <AppText color="textMuted" align="center">
          {displayName}
        </AppText>
      </View>
      {temporaryPassword ? (
        <TemporaryPasswordCard member={member} temporaryPassword={temporaryPassword} />
      ) : (
        <Notice isBoxed message={t("members.alreadyClaimed")} />
      )}
    </Screen>
  );
};

export default MemberCreated;

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.lg },
  heading: { alignItems: "center", gap: spacing.sm },
});
