import { useMemo } from "react";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import ReservationCard from "@components/reservation/ReservationCard";
import SectionHeader from "@components/SectionHeader";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import buildListRows from "./buildListRows";

/** A reservation that arrives at the top must be seen, so the list must not scroll past it. */
const SCROLL_ANCHORING = { disabled: true };

const renderRow = ({ item }) =>
  item.type === "header" ? (
    <SectionHeader variant="overline" title={item.title} />
  ) : (
    <View style={styles.row}>
      <ReservationCard reservation={item.reservation} canBookAgain />
    </View>
  );

const ReservationList = ({ reservations, footer, onEndReached }) => {
  const { t } = useTranslation();
  const { getNightParts } = useFormatters();
  const tonight = getBusinessDate(useNow());
  const tonightTitle = t("common.tonight");
  const rows = useMemo(
    () => buildListRows(reservations, { tonight, tonightTitle, getNightParts }),
    [reservations, tonight, tonightTitle, getNightParts],
  );

  return (
    <FlashList
      testID="reservation-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
};

export default ReservationList;

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  row: { paddingBottom: 10 },
});
