import { memo } from "react";
import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isUpcomingStatus } from "@khazri/domain/reservationStatus";
import spacing from "@assets/spacing";
import IconButton from "@components/IconButton";
import PartySummary from "@components/party/PartySummary";
import Surface from "@components/Surface";
import Touchable from "@components/Touchable";
import useConnection from "@hooks/useConnection";
import routeNames from "@navigation/routeNames";
import PartyActions from "./PartyActions";
import PartyDetails from "./PartyDetails";

const PartyCard = ({ reservation, isTonight, hasStatus, onDecline, onChangeTime }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isOffline } = useConnection();
  const { id, guestName, status } = reservation;

  return (
    <Surface testID={`party-${id}`} style={styles.card}>
      <Touchable onPress={() => navigate(routeNames.reservationDetail, { reservationId: id })}>
        <PartySummary reservation={reservation} hasStatus={hasStatus} nameStyle={styles.name}>
          <PartyDetails reservation={reservation} />
        </PartySummary>
      </Touchable>
      {isUpcomingStatus(status) && (
        <IconButton
          icon={Clock}
          variant="plain"
          label={t("night.changeTime", { name: guestName })}
          isDisabled={isOffline}
          onPress={() => onChangeTime(reservation)}
          style={styles.timeButton}
        />
      )}
      {/* The key keeps a request in progress from following a recycled cell to another party. */}
      <PartyActions
        key={id}
        reservation={reservation}
        isTonight={isTonight}
        onDecline={onDecline}
      />
    </Surface>
  );
};

export default memo(PartyCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  // Only the name leaves room for the time button; the details use the card's full width.
  name: { marginRight: spacing.xxl },
  timeButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
