import { FlashList } from "@shopify/flash-list";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { calculateNightSummary } from "@khazri/domain/nightSummary";
import spacing from "@assets/spacing";
import ListSkeleton from "@components/ListSkeleton";
import NextPageFooter from "@components/NextPageFooter";
import ResourceView from "@components/ResourceView";
import SectionHeader from "@components/SectionHeader";
import StateMessage from "@components/StateMessage";
import useFormatters from "@hooks/useFormatters";
import usePagedResource from "@hooks/usePagedResource";
import AuditEventRow from "./AuditEventRow";
import OpenBillRow from "./OpenBillRow";
import SummaryFigures from "./SummaryFigures";

const renderRow = ({ item: { type, value } }) => {
  if (type === "heading") {
    return <SectionHeader title={value} style={styles.heading} />;
  }
  return type === "bill" ? <OpenBillRow reservation={value} /> : <AuditEventRow event={value} />;
};

const toRows = (type, documents) => documents.map((value) => ({ key: value.id, type, value }));

const SummaryList = ({ businessDate, reservations, transactions }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const auditEvents = usePagedResource("auditEvents", { businessDate });
  const summary = calculateNightSummary({ reservations, transactions });
  const openBills = reservations.filter(({ status }) => status === "seated");
  const openBillsTitle = t("summary.openBills", { amount: formatMoney(summary.openBillAmount) });

  const rows = [
    ...(summary.openBillCount > 0
      ? [{ key: "bills", type: "heading", value: openBillsTitle }]
      : []),
    ...toRows("bill", openBills),
    { key: "events", type: "heading", value: t("summary.activity") },
    ...toRows("event", auditEvents.data ?? []),
  ];

  const footer = (
    <ResourceView resources={[auditEvents]} skeleton={<ListSkeleton rowCount={3} />} isCompact>
      {({ length }) =>
        length > 0 ? (
          <NextPageFooter status={auditEvents.nextPageStatus} />
        ) : (
          <StateMessage
            isCompact
            icon={ScrollText}
            title={t("summary.noActivity")}
            message={t("summary.noActivityMessage")}
          />
        )
      }
    </ResourceView>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListHeaderComponent={<SummaryFigures summary={summary} />}
      ListFooterComponent={footer}
      onEndReached={auditEvents.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
};

export default SummaryList;

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
