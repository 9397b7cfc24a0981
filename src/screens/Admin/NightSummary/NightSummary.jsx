import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays, getBusinessDate } from "@khazri/domain/businessDate";
import spacing, { radii } from "@assets/spacing";
import Button from "@components/Button";
import CalendarSheet from "@components/CalendarSheet";
import IconButton from "@components/IconButton";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import Skeleton from "@components/Skeleton";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import SummaryList from "./SummaryList";

const NightSummary = ({ route }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const tonight = getBusinessDate(useNow());
  const [businessDate, setBusinessDate] = useState(route.params.businessDate);
  const [isPicking, setIsPicking] = useState(false);
  const resources = [
    useResource("nightReservations", { businessDate }),
    useResource("nightTransactions", { businessDate }),
  ];
  // The night list can open the summary of a night that is still to come.
  const lastDate = [tonight, route.params.businessDate].sort()[1];

  const skeleton = (
    <View role="progressbar" aria-label={t("ui.loading")} style={styles.content}>
      <Skeleton height={300} radius={radii.card} />
      <Skeleton height={68} radius={radii.card} />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("summary.title")} right={<OfflineTag />} />}
      contentStyle={styles.content}
    >
      <View style={styles.dateRow}>
        <IconButton
          icon={ChevronLeft}
          label={t("summary.previousNight")}
          onPress={() => setBusinessDate(addDays(businessDate, -1))}
        />
        <Button
          variant="secondary"
          size="small"
          icon={CalendarDays}
          label={formatNight(businessDate)}
          onPress={() => setIsPicking(true)}
          style={styles.date}
        />
        <IconButton
          icon={ChevronRight}
          label={t("summary.nextNight")}
          isDisabled={businessDate >= lastDate}
          onPress={() => setBusinessDate(addDays(businessDate, 1))}
        />
      </View>
      <ResourceView resources={resources} skeleton={skeleton} isCompact>
        {(reservations, transactions) => (
          <SummaryList
            businessDate={businessDate}
            reservations={reservations}
            transactions={transactions}
          />
        )}
      </ResourceView>
      <CalendarSheet
        isVisible={isPicking}
        title={t("floor.pickNight")}
        selectedDate={businessDate}
        maxDate={lastDate}
        onSelect={setBusinessDate}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
};

export default NightSummary;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  dateRow: { flexDirection: "row", gap: spacing.sm },
  date: { flex: 1 },
});
