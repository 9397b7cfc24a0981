import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import useResource from "@hooks/useResource";
import { presentToast } from "@utils/toast";
import Button from "../Button";

/** Opens the share sheet. The message is in the member's language, if they have chosen one. */
const SharePasswordButton = ({ member, temporaryPassword }) => {
  const { t, i18n } = useTranslation();
  const { data: venue } = useResource("venue");

  const sharePassword = () => {
    const message = t("members.passwordMessage", {
      lng: member.language ?? i18n.language,
      name: member.displayName,
      venue: venue?.name ?? "",
      phone: formatPhone(member.phone),
      password: temporaryPassword,
    });
    Share.share({ message }).catch(() =>
      presentToast({ message: t("members.cannotShare"), tone: "danger" }),
    );
  };

  return <Button icon={Share2} label={t("members.sharePassword")} onPress={sharePassword} />;
};

export default SharePasswordButton;
