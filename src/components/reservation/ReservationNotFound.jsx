import { useNavigation } from "@react-navigation/native";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";
import StateMessage from "../StateMessage";

const ReservationNotFound = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateMessage
      icon={TicketX}
      title={t("reservation.notFound.title")}
      message={t("reservation.notFound.message")}
      actionLabel={t("reservation.goBack")}
      onAction={navigation.goBack}
    />
  );
};

export default ReservationNotFound;
