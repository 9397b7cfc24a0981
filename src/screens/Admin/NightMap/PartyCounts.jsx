import { ACTIVE_STATUSES } from "@khazri/domain/reservationStatus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import { STATUS_APPEARANCES } from "@components/reservation/statusAppearance";
import Tag from "@components/Tag";

/** The night's parties by status, which is also the legend of the badges on the plan. */
const PartyCounts = ({ reservations }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.counts}>
      {ACTIVE_STATUSES.map((status) => {
        const partyCount = reservations.filter((item) => item.status === status).length;
        const label = `${t(`reservation.status.${status}`)} · ${partyCount}`;
        return partyCount > 0 && <Tag key={status} label={label} {...STATUS_APPEARANCES[status]} />;
      })}
    </View>
  );
};

export default PartyCounts;

const styles = StyleSheet.create({
  counts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
