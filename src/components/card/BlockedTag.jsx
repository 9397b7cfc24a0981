import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import Tag from "../Tag";

const BlockedTag = () => {
  const { t } = useTranslation();
  return <Tag tone="danger" icon={Lock} label={t("cards.blocked")} />;
};

export default BlockedTag;
