import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import StateMessage from "../StateMessage";

const MemberNotFound = () => {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={UserRoundX}
      title={t("members.notFoundTitle")}
      message={t("members.notFoundMessage")}
    />
  );
};

export default MemberNotFound;
