import { useCallback, useEffect, useEffectEvent } from "react";
import { useFocusEffect } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import useAdapters from "@hooks/useAdapters";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import CannotCheckView from "./CannotCheckView";
import CheckingView from "./CheckingView";
import ResultView from "./ResultView";
import ScanView from "./ScanView";
import useDoorCheck from "./useDoorCheck";

/** With `reservationId` it checks that party in and returns; without, it scans guest after guest. */
const Door = ({ navigation, route }) => {
  const presetReservationId = route.params?.reservationId;
  const { keepAwake } = useAdapters();
  const check = useDoorCheck();
  const { result, lastResult } = check;
  const businessDate = getBusinessDate(useNow());
  const { data: reservations } = useResource("nightReservations", { businessDate });

  const reservationId = lastResult?.reservationId;
  const listedReservation = reservations?.find(({ id }) => id === reservationId);
  const { data: unlistedReservation } = useResource(
    "reservation",
    { reservationId },
    { isEnabled: Boolean(reservationId) && !listedReservation },
  );
  const reservation = listedReservation ?? unlistedReservation;

  useFocusEffect(useCallback(() => keepAwake.activate(), [keepAwake]));

  const checkIn = useEffectEvent(check.checkIn);
  useEffect(() => {
    if (presetReservationId) {
      checkIn({ reservationId: presetReservationId });
    }
  }, [presetReservationId]);

  const continueToNextGuest = presetReservationId ? navigation.goBack : check.dismissResult;

  const renderResult = () =>
    result.outcome === "cannotCheck" ? (
      <CannotCheckView
        key={result.id}
        check={check}
        reservations={reservations}
        onNext={continueToNextGuest}
      />
    ) : (
      <ResultView
        key={result.id}
        check={check}
        reservation={reservation}
        onNext={continueToNextGuest}
      />
    );

  return (
    <View style={styles.door}>
      {/* The camera keeps scanning under a result, so the next code needs no tap. */}
      <View aria-hidden={Boolean(result)} style={styles.door}>
        {presetReservationId ? (
          <CheckingView />
        ) : (
          <ScanView check={check} lastReservation={reservation} />
        )}
      </View>
      {result && <View style={StyleSheet.absoluteFill}>{renderResult()}</View>}
    </View>
  );
};

export default Door;

const styles = StyleSheet.create({
  door: { flex: 1 },
});
