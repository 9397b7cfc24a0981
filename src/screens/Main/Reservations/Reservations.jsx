import { useState } from "react";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import IconButton from "@components/IconButton";
import ListSkeleton from "@components/ListSkeleton";
import NextPageFooter from "@components/NextPageFooter";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import SegmentedControl from "@components/SegmentedControl";
import TabHeader from "@components/TabHeader";
import useConnection from "@hooks/useConnection";
import usePagedResource from "@hooks/usePagedResource";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import EmptyReservations from "./EmptyReservations";
import ReservationList from "./ReservationList";

const TABS = ["active", "past"];

const Reservations = ({ navigation }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const [tab, setTab] = useState("active");
  const activeReservations = useResource("activeReservations");
  const pastReservations = usePagedResource("pastReservations");
  const isPast = tab === "past";
  const resource = isPast ? pastReservations : activeReservations;

  const openWizard = () => navigation.navigate(routeNames.wizard);

  const reserveButton = resource.data?.length > 0 && (
    <IconButton
      icon={Plus}
      variant="primary"
      label={t("reservation.list.reserve")}
      onPress={openWizard}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t("common.tabs.reservations")}
          right={isOffline ? <OfflineTag /> : reserveButton}
        />
      }
    >
      <SegmentedControl
        label={t("common.tabs.reservations")}
        options={TABS.map((value) => ({ value, label: t(`reservation.list.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <ResourceView
        resources={[resource]}
        skeleton={<ListSkeleton variant="card" rowCount={3} style={styles.skeleton} />}
      >
        {(reservations) =>
          reservations.length === 0 ? (
            <EmptyReservations tab={tab} onReserve={openWizard} />
          ) : (
            <ReservationList
              key={tab}
              reservations={reservations}
              footer={isPast ? <NextPageFooter status={pastReservations.nextPageStatus} /> : null}
              onEndReached={isPast ? pastReservations.loadMore : undefined}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
};

export default Reservations;

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.xs },
  skeleton: { marginTop: spacing.lg },
});
