import { useNavigation } from "@react-navigation/native";
import HistoryIcon from "lucide-react-native/icons/history";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import StateMessage from "@components/StateMessage";
import useConnection from "@hooks/useConnection";
import routeNames from "@navigation/routeNames";

const EmptyHistory = ({ listName, isFiltered, onClearFilter }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline } = useConnection();
  const isVisits = listName === "visits";
  const icon = isVisits ? ReceiptText : HistoryIcon;

  if (isFiltered) {
    return (
      <StateMessage
        icon={icon}
        title={t("history.emptyCardTitle")}
        message={t("history.emptyCardMessage")}
        actionLabel={t("cards.showAll")}
        onAction={onClearFilter}
      />
    );
  }
  return (
    <StateMessage
      icon={icon}
      title={t(`history.emptyTitles.${listName}`)}
      message={t(`history.emptyMessages.${listName}`)}
      actionLabel={isVisits && !isOffline ? t("history.reserve") : undefined}
      onAction={() => navigation.navigate(routeNames.wizard)}
    />
  );
};

export default EmptyHistory;
