import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { isRootUser } from "@khazri/domain/roles";
import ConfirmSheet from "@components/ConfirmSheet";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import SectionHeader from "@components/SectionHeader";
import Surface from "@components/Surface";
import useDeferredSheetAction from "@hooks/useDeferredSheetAction";
import routeNames from "@navigation/routeNames";
import { selectProfile } from "@redux/selectors";
import { signOut } from "@redux/thunks/sessionThunks";

const AccountActions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const signOutSheet = useDeferredSheetAction();

  return (
    <View>
      <SectionHeader variant="overline" title={t("profile.account")} />
      <Surface isList>
        <ListRow
          icon={KeyRound}
          title={t("profile.changePassword")}
          onPress={() => navigation.navigate(routeNames.changePassword)}
        />
        <Divider />
        <ListRow
          icon={LogOut}
          title={t("profile.logOut")}
          hasChevron={false}
          onPress={signOutSheet.open}
        />
        {profile && !isRootUser(profile) && (
          <>
            <Divider />
            <ListRow
              icon={UserRoundX}
              tone="danger"
              title={t("profile.deleteAccount")}
              onPress={() => navigation.navigate(routeNames.deleteAccount)}
            />
          </>
        )}
      </Surface>
      <ConfirmSheet
        {...signOutSheet.sheetProps}
        title={t("profile.logOutTitle")}
        message={t("profile.logOutMessage")}
        confirmLabel={t("profile.confirmLogOut")}
        onConfirm={() => signOutSheet.closeAndRun(() => dispatch(signOut()))}
      />
    </View>
  );
};

export default AccountActions;
