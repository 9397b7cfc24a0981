import { useTranslation } from "react-i18next";
import OfflineTag from "@components/OfflineTag";
import ScreenHeader from "@components/ScreenHeader";

const DoorHeader = () => {
  const { t } = useTranslation();
  return <ScreenHeader title={t("door.title")} leading="close" right={<OfflineTag />} />;
};

export default DoorHeader;
