import { memo } from "react";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "../AppText";
import Touchable from "../Touchable";
import PlanText from "./PlanText";
import TableBadge from "./TableBadge";
import { getTableLook } from "./tableLooks";
import TableTop from "./TableTop";
import useTableTexts from "./useTableTexts";

const SYMBOL_SIZE = sizes.touchTarget;

const TableRow = ({ onPress, ...tableView }) => {
  const { t } = useTranslation();
  const { price, seats, statusName, spokenLabel } = useTableTexts(tableView);
  const { table, status, isSelected, isSuggested, isSelectable } = tableView;
  const { caption, captionDetail, captionIcon, captionTone } = tableView;

  const look = getTableLook(tableView);
  const isVip = table.kind === "vip";
  const priceColor = isVip ? "vip" : "accent";

  return (
    <Touchable
      label={spokenLabel}
      aria-selected={isSelected}
      onPress={() => onPress(tableView)}
      style={[styles.row, isSelectable && styles.selectable, isSelected && styles.selected]}
    >
      <View style={styles.symbol}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <TableTop
              width={SYMBOL_SIZE}
              height={SYMBOL_SIZE}
              isRound={table.shape === "round"}
              look={look}
            />
          </Svg>
        </View>
        <PlanText variant="captionStrong" color={look.labelColor}>
          {table.label}
        </PlanText>
        {isSuggested && <TableBadge icon={Star} tone="success" style={styles.badge} />}
        {captionIcon && <TableBadge icon={captionIcon} tone={captionTone} style={styles.badge} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isSelectable ? "text" : "textMuted"} numberOfLines={2}>
          {caption ?? (isVip ? `${t("floor.vip")} · ${seats}` : seats)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {captionDetail ?? statusName}
        </AppText>
      </View>
      {!caption && (
        <AppText
          variant="bodyStrong"
          color={status === "free" && isSelectable ? priceColor : "textMuted"}
        >
          {price}
        </AppText>
      )}
    </Touchable>
  );
};

export default memo(TableRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  selectable: { borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.accent },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, justifyContent: "center" },
  badge: { position: "absolute", top: -6, right: -6 },
  texts: { flex: 1 },
});
