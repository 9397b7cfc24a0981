import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import PasswordChangeScreen from "@components/PasswordChangeScreen";
import ScreenHeader from "@components/ScreenHeader";
import { presentToast } from "@utils/toast";

const ChangePassword = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const handleChanged = () => {
    presentToast({ message: t("auth.passwordChanged") });
    // The member can go back while the request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <PasswordChangeScreen
      header={<ScreenHeader title={t("profile.changePassword")} />}
      asksCurrentPassword
      onChanged={handleChanged}
    >
      <AppText color="textMuted">{t("auth.changePasswordMessage")}</AppText>
    </PasswordChangeScreen>
  );
};

export default ChangePassword;
