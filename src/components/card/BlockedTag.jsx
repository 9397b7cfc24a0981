import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import Tag from "../Tag";

const BlockedTag = ({ style }) => {
  const { t } = useTranslation();
  return <Tag tone="danger" icon={Lock} label={t("cards.blocked")} style={style} />;
};

export default BlockedTag;
