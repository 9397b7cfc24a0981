import Armchair from "lucide-react-native/icons/armchair";
import CheckCheck from "lucide-react-native/icons/check-check";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Search from "lucide-react-native/icons/search";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import StateMessage from "@components/StateMessage";

const ICONS = {
  toConfirm: CheckCheck,
  expected: Ticket,
  seated: Armchair,
  done: ReceiptText,
  search: Search,
};

/** @param {{ variant: keyof ICONS }} props */
const EmptyNightList = ({ variant }) => {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={ICONS[variant]}
      title={t(`night.emptyTitles.${variant}`)}
      message={t(`night.emptyMessages.${variant}`)}
      isCompact
    />
  );
};

export default EmptyNightList;
