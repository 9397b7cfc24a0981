import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import NightStepper from "./NightStepper";
import SummaryList from "./SummaryList";
import SummarySkeleton from "./SummarySkeleton";

const NightSummary = ({ route }) => {
  const { t } = useTranslation();
  const tonight = getBusinessDate(useNow());
  const [businessDate, setBusinessDate] = useState(route.params.businessDate);
  const resources = [
    useResource("nightReservations", { businessDate }),
    useResource("nightTransactions", { businessDate }),
  ];
  // The night list can open the summary of a night that is still to come.
  const lastDate = route.params.businessDate > tonight ? route.params.businessDate : tonight;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("summary.title")} right={<OfflineTag />} />}
      contentStyle={styles.content}
    >
      <NightStepper businessDate={businessDate} maxDate={lastDate} onChange={setBusinessDate} />
      <ResourceView resources={resources} skeleton={<SummarySkeleton />}>
        {(reservations, transactions) => (
          <SummaryList
            businessDate={businessDate}
            reservations={reservations}
            transactions={transactions}
          />
        )}
      </ResourceView>
    </Screen>
  );
};

export default NightSummary;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
