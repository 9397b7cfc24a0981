import { memo } from "react";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import IconButton from "@components/IconButton";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";

/** @param {{ pendingQty: number }} props The change of quantity that is not saved yet. */
const BillLineRow = ({ line, pendingQty, onIncrease, onDecrease, onRemove }) => {
  const { t } = useTranslation();
  const { formatMoney, formatPrice, translateField } = useFormatters();
  const { isOffline } = useConnection();
  const label = translateField(line, "name");
  const remainingQty = line.qty + pendingQty;
  const isLastUnit = remainingQty <= 1;

  return (
    <View testID={`bill-line-${line.lineId}`} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="small" color="textMuted">
          {formatMoney(line.qty * line.unitPrice)}
          {line.qty > 1 && ` · ${line.qty} × ${formatPrice(line.unitPrice)}`}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={isLastUnit ? Trash : Minus}
          label={isLastUnit ? t("bill.removeLine", { label }) : t("ui.decrease", { label })}
          isDisabled={isOffline || remainingQty <= 0}
          onPress={() => (isLastUnit ? onRemove(line) : onDecrease(line))}
        />
        {line.kind === "menu" && (
          <>
            <View style={styles.qty}>
              <AppText variant="bodyStrong">{line.qty}</AppText>
              {pendingQty !== 0 && (
                <AppText variant="caption" color="accent">
                  {pendingQty > 0 ? `+${pendingQty}` : `−${-pendingQty}`}
                </AppText>
              )}
            </View>
            <IconButton
              icon={Plus}
              label={t("ui.increase", { label })}
              isDisabled={isOffline}
              onPress={() => onIncrease(line)}
            />
          </>
        )}
      </View>
    </View>
  );
};

export default memo(BillLineRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  qty: { minWidth: spacing.gutter, alignItems: "center" },
});
