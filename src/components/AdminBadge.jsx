import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import Tag from "./Tag";

const AdminBadge = ({ style }) => {
  const { t } = useTranslation();
  return <Tag tone="vip" icon={ShieldCheck} label={t("ui.admin")} style={style} />;
};

export default AdminBadge;
