import History from "lucide-react-native/icons/history";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Button from "@components/Button";
import OfflineNotice from "@components/OfflineNotice";
import StateMessage from "@components/StateMessage";
import useConnection from "@hooks/useConnection";

const ICONS = { active: Ticket, past: History };

const EmptyReservations = ({ tab, onReserve }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();

  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <StateMessage
        icon={ICONS[tab]}
        title={t(`reservation.list.emptyTitle.${tab}`)}
        message={t(`reservation.list.emptyMessage.${tab}`)}
      >
        <Button
          label={t("reservation.list.reserve")}
          isDisabled={isOffline}
          onPress={onReserve}
          style={styles.button}
        />
        <OfflineNotice message={t("reservation.list.offline")} />
      </StateMessage>
    </ScrollView>
  );
};

export default EmptyReservations;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { minWidth: 208, maxWidth: "100%" },
});
