import { useTranslation } from "react-i18next";
import OfflineTag from "@components/OfflineTag";
import ScreenHeader from "@components/ScreenHeader";

const BillHeader = ({ reservation }) => {
  const { t } = useTranslation();
  const title = [t("bill.title"), reservation?.tableLabel].filter(Boolean).join(" · ");
  return <ScreenHeader title={title} right={<OfflineTag />} />;
};

export default BillHeader;
