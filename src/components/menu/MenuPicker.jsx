import { useMemo, useState } from "react";
import { FlashList } from "@shopify/flash-list";
import Martini from "lucide-react-native/icons/martini";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_LINE_QTY, MAX_ORDER_LINE_COUNT } from "@khazri/domain/reservationSchemas";
import spacing from "@assets/spacing";
import Notice from "../Notice";
import StateMessage from "../StateMessage";
import CategoryChips from "./CategoryChips";
import groupByCategory from "./groupByCategory";
import MenuItemRow from "./MenuItemRow";

/**
 * Fills its parent, which must have the screen's gutter and must not scroll.
 *
 * @param {object} props
 * @param {Record<string, number>} props.quantities By menu item id.
 * @param {(menuItemId: string, qty: number) => void} props.onQuantityChange
 * @param {object[]} [props.existingLines] Saved order lines. They keep their price and, once sold
 *   out, limit the quantity; see priceOrderLines.
 */
const MenuPicker = ({ menuItems, quantities, onQuantityChange, existingLines = [] }) => {
  const { t } = useTranslation();
  const categories = useMemo(() => groupByCategory(menuItems), [menuItems]);
  const [categoryName, setCategoryName] = useState(null);
  const selectedCategory = categories.find(({ name }) => name === categoryName) ?? categories[0];

  if (!selectedCategory) {
    return (
      <StateMessage
        icon={Martini}
        title={t("menu.emptyTitle")}
        message={t("menu.emptyMessage")}
        isCompact
      />
    );
  }

  const isOrderFull = Object.values(quantities).filter(Boolean).length >= MAX_ORDER_LINE_COUNT;

  const renderItem = ({ item }) => {
    const qty = quantities[item.id] ?? 0;
    const existingLine = existingLines.find((line) => line.menuItemId === item.id);
    const maxQty = item.available ? MAX_LINE_QTY : (existingLine?.qty ?? 0);
    return (
      <MenuItemRow
        menuItem={item}
        unitPrice={existingLine?.unitPrice ?? item.price}
        qty={qty}
        maxQty={isOrderFull && qty === 0 ? 0 : maxQty}
        onQuantityChange={onQuantityChange}
      />
    );
  };

  return (
    <View style={styles.picker}>
      <CategoryChips
        categories={categories}
        quantities={quantities}
        selectedName={selectedCategory.name}
        onSelect={setCategoryName}
      />
      {isOrderFull && (
        <Notice tone="warning" message={t("menu.orderFull", { limit: MAX_ORDER_LINE_COUNT })} />
      )}
      {/* The key resets the scroll offset when the category changes. */}
      <FlashList
        key={selectedCategory.name}
        data={selectedCategory.items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
};

export default MenuPicker;

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
});
