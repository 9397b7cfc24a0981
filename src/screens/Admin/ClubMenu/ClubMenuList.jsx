import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LANGUAGES, getTranslatedField } from "@khazri/domain/languages";
import { createSearchFilter } from "@khazri/domain/search";
import spacing from "@assets/spacing";
import groupByCategory from "@components/menu/groupByCategory";
import OfflineNotice from "@components/OfflineNotice";
import SearchField from "@components/SearchField";
import SectionHeader from "@components/SectionHeader";
import StateMessage from "@components/StateMessage";
import useFormatters from "@hooks/useFormatters";
import ClubMenuRow from "./ClubMenuRow";

const searchMenuItems = createSearchFilter((menuItem) =>
  LANGUAGES.flatMap((language) => [
    getTranslatedField(menuItem, "name", language),
    getTranslatedField(menuItem, "category", language),
  ]),
);

/** Each category's heading is a row before its items. */
const listRows = (menuItems) =>
  groupByCategory(menuItems).flatMap(({ name, items }) => [
    { key: `category:${name}`, type: "heading", menuItem: items[0] },
    ...items.map((menuItem) => ({ key: menuItem.id, type: "item", menuItem })),
  ]);

const ClubMenuList = ({ menuItems, isEditable }) => {
  const { t } = useTranslation();
  const { translateField } = useFormatters();
  const [query, setQuery] = useState("");
  const matchingItems = searchMenuItems(menuItems, query);

  const renderRow = ({ item: { type, menuItem } }) =>
    type === "heading" ? (
      <SectionHeader variant="overline" title={translateField(menuItem, "category")} />
    ) : (
      <ClubMenuRow menuItem={menuItem} isEditable={isEditable} />
    );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t("club.searchMenu")} />
      <OfflineNotice />
      <FlashList
        data={listRows(matchingItems)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListEmptyComponent={<StateMessage isCompact icon={SearchX} title={t("club.noMenuMatch")} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </>
  );
};

export default ClubMenuList;

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
});
