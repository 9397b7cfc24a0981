import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import ListRow from "@components/ListRow";
import MenuItemTile from "@components/menu/MenuItemTile";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";
import AvailabilityToggle from "./AvailabilityToggle";

const ClubMenuRow = ({ menuItem, isEditable }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, translateField } = useFormatters();
  const price = formatPrice(menuItem.price);

  const openEditor = () =>
    navigation.navigate(routeNames.menuItemForm, { menuItemId: menuItem.id });

  return (
    <View style={styles.row}>
      <ListRow
        leading={<MenuItemTile iconName={menuItem.icon} isDimmed={!menuItem.available} />}
        title={translateField(menuItem, "name")}
        subtitle={menuItem.available ? price : `${t("menu.soldOut")} · ${price}`}
        hasChevron={false}
        onPress={isEditable ? openEditor : undefined}
        style={styles.item}
      />
      {/* The list recycles rows; the key keeps a pending request with its own item. */}
      <AvailabilityToggle key={menuItem.id} menuItem={menuItem} />
    </View>
  );
};

export default memo(ClubMenuRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  item: { flex: 1 },
});
