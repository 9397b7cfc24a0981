import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import Stepper from "../Stepper";
import MenuItemTile from "./MenuItemTile";

const MenuItemRow = ({ menuItem, unitPrice, qty, maxQty, onQuantityChange }) => {
  const { t } = useTranslation();
  const { formatPrice, translateField } = useFormatters();
  const name = translateField(menuItem, "name");
  const isSoldOut = !menuItem.available;

  return (
    <View style={styles.row}>
      <MenuItemTile iconName={menuItem.icon} isDimmed={isSoldOut} />
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong" color={isSoldOut ? "textMuted" : "text"}>
          {name}
        </AppText>
        <AppText variant="small" color={qty > maxQty ? "warning" : "textMuted"}>
          {isSoldOut ? t("menu.soldOut") : formatPrice(unitPrice)}
        </AppText>
      </View>
      {(!isSoldOut || qty > 0 || maxQty > 0) && (
        <Stepper
          variant="compact"
          label={name}
          value={qty}
          max={maxQty}
          onChange={(nextQty) => onQuantityChange(menuItem.id, nextQty)}
        />
      )}
    </View>
  );
};

export default memo(MenuItemRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
});
