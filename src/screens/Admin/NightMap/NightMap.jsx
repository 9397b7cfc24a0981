import { useState } from "react";
import { listBookableDates } from "@khazri/domain/bookingRules";
import { isActiveStatus } from "@khazri/domain/reservationStatus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import AdminHeaderTag from "@components/admin/AdminHeaderTag";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import HallBrowserSkeleton from "@components/floorPlan/HallBrowserSkeleton";
import NightChips from "@components/night/NightChips";
import NightChipsSkeleton from "@components/night/NightChipsSkeleton";
import OfflineNotice from "@components/OfflineNotice";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useFormatters from "@hooks/useFormatters";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import NightTables from "./NightTables";

const NightMap = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { formatNight } = useFormatters();
  const now = useNow();
  const [businessDate, setBusinessDate] = useState(params.businessDate);
  const [movingReservationId, setMovingReservationId] = useState(params.movingReservationId);
  const clubResources = [
    useResource("reservationSettings"),
    useResource("halls"),
    useResource("mapFeatures"),
    useResource("tables"),
  ];
  const availabilityResource = useResource("tableAvailability", { businessDate });
  const reservationsResource = useResource("nightReservations", { businessDate });

  // Loading another night keeps the halls on screen; a night that cannot load replaces them.
  const nightResources = [availabilityResource, reservationsResource];
  const settledNightResources = nightResources.filter(({ status }) => status !== "loading");
  const reservations = (reservationsResource.data ?? []).filter(({ status }) =>
    isActiveStatus(status),
  );
  const movingReservation = reservations.find(({ id }) => id === movingReservationId);

  const finishMove = () =>
    params.movingReservationId ? navigation.goBack() : setMovingReservationId(null);

  const moveBar = movingReservation && (
    <BottomBar
      title={movingReservation.guestName}
      subtitle={`${movingReservation.tableLabel} · ${t("common.guestCount", { count: movingReservation.guests })}`}
    >
      <Button variant="secondary" size="small" label={t("common.cancel")} onPress={finishMove} />
    </BottomBar>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={movingReservation ? t("floor.move.pickTable") : formatNight(businessDate)}
          right={<AdminHeaderTag />}
        />
      }
      footer={moveBar}
      contentStyle={styles.content}
    >
      <ResourceView
        resources={[...clubResources, ...settledNightResources]}
        skeleton={
          <>
            <NightChipsSkeleton />
            <HallBrowserSkeleton />
          </>
        }
      >
        {(settings, halls, features, tables) => (
          <>
            <OfflineNotice />
            {!movingReservation && (
              <NightChips
                dates={listBookableDates({ settings, now, isAdmin: true })}
                selectedDate={businessDate}
                onSelect={setBusinessDate}
              />
            )}
            <NightTables
              businessDate={businessDate}
              settings={settings}
              halls={halls}
              features={features}
              tables={tables}
              availability={availabilityResource.data ?? []}
              reservations={reservations}
              isLoading={settledNightResources.length < nightResources.length}
              movingReservation={movingReservation}
              onStartMove={setMovingReservationId}
              onFinishMove={finishMove}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
};

export default NightMap;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
