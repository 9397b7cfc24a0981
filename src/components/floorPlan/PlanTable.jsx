import { memo } from "react";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { radii } from "@assets/spacing";
import { fonts } from "@assets/typography";
import Touchable from "../Touchable";
import PlanText from "./PlanText";
import TableBadge from "./TableBadge";
import { getTableLook } from "./tableLooks";
import TableSeats, { SEAT_MARGIN } from "./TableSeats";
import TableTop from "./TableTop";
import useTableTexts from "./useTableTexts";

/** In hall units: the narrowest top that has room for the seat count beside the label. */
const MIN_WIDTH_FOR_SEAT_COUNT = 80;

const PlanTable = ({ onPress, ...tableView }) => {
  const { t } = useTranslation();
  const { price, seats, spokenLabel } = useTableTexts(tableView);
  const { table, status, isSelected, isSuggested, isSelectable, isOwnHold } = tableView;
  const { caption, captionIcon, captionTone } = tableView;

  const look = getTableLook(tableView);
  const isFree = status === "free";
  const isRound = table.shape === "round";
  const width = table.w + 2 * SEAT_MARGIN;
  const height = table.h + 2 * SEAT_MARGIN;
  const frame = { left: table.x - SEAT_MARGIN, top: table.y - SEAT_MARGIN, width, height };
  const hasSeatCount = isFree && table.w >= MIN_WIDTH_FOR_SEAT_COUNT;
  const freeDetail = isOwnHold ? t("floor.yours") : price;
  const detail = caption?.split(" ")[0] ?? (isFree ? freeDetail : null);

  return (
    <Touchable
      label={spokenLabel}
      aria-selected={isSelected}
      onPress={() => onPress(tableView)}
      style={[styles.table, frame, isFree && !isSelectable && !isSelected && styles.dimmed]}
    >
      {isSelected && (
        <View style={[styles.halo, isRound && styles.round, { backgroundColor: look.haloColor }]} />
      )}
      <View style={styles.drawing}>
        <Svg
          width={width}
          height={height}
          viewBox={`${-SEAT_MARGIN} ${-SEAT_MARGIN} ${width} ${height}`}
        >
          <TableSeats table={table} color={look.seatColor} />
          <TableTop width={table.w} height={table.h} isRound={isRound} look={look} />
        </Svg>
      </View>
      <PlanText color={look.labelColor} style={hasSeatCount ? styles.longLabel : styles.label}>
        {hasSeatCount ? `${table.label} · ${seats}` : table.label}
      </PlanText>
      {Boolean(detail) && (
        <PlanText color={look.detailColor} style={styles.detail}>
          {detail}
        </PlanText>
      )}
      {isSuggested && <TableBadge icon={Star} tone="success" style={styles.badge} />}
      {captionIcon && <TableBadge icon={captionIcon} tone={captionTone} style={styles.badge} />}
    </Touchable>
  );
};

export default memo(PlanTable);

const styles = StyleSheet.create({
  table: { position: "absolute", justifyContent: "center", padding: SEAT_MARGIN + 2 },
  dimmed: { opacity: 0.4 },
  drawing: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  halo: { position: "absolute", inset: -3, borderRadius: radii.card, pointerEvents: "none" },
  round: { borderRadius: radii.pill },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 14 },
  longLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  detail: { fontFamily: fonts.semiBold, fontSize: 10.5, lineHeight: 13 },
  badge: { position: "absolute", top: 1, right: 1 },
});
