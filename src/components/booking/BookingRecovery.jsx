import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import { REQUEST_TIMEOUT_MS } from "@api/awaitResponse";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";
import { selectIsSignedIn } from "@redux/selectors";
import {
  outcomeDismissed,
  selectHasOrphanedRequest,
  selectRecoveredOutcome,
} from "@redux/slices/bookingSlice";
import { recoverPendingRequest } from "@redux/thunks/bookingThunks";
import AppText from "../AppText";
import Button from "../Button";
import IconButton from "../IconButton";
import IconDisc from "../IconDisc";
import Surface from "../Surface";

const RESEND_INTERVAL_MS = REQUEST_TIMEOUT_MS + 5000;

const selectIsResendDue = (state) =>
  selectIsSignedIn(state) &&
  state.connection.status === "online" &&
  selectHasOrphanedRequest(state);

const useRequestResending = () => {
  const dispatch = useDispatch();
  const isResendDue = useSelector(selectIsResendDue);
  // Changes with every Retry, which then resends at once.
  const reconnectCount = useSelector((state) => state.connection.reconnectCount);

  useEffect(() => {
    if (!isResendDue) {
      return undefined;
    }
    const resendRequest = () => dispatch(recoverPendingRequest());
    resendRequest();
    const intervalId = setInterval(resendRequest, RESEND_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isResendDue, reconnectCount]);
};

/**
 * Resolves a booking request that outlived its wizard and shows the outcome until it is dismissed.
 * It is not a modal, because it may appear while another one is open.
 */
const BookingRecovery = () => {
  const { t } = useTranslation();
  const { formatStartAt } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const outcome = useSelector((state) => selectIsSignedIn(state) && selectRecoveredOutcome(state));
  useRequestResending();

  if (!outcome) {
    return null;
  }
  const { startAt, reservationId, detail } = outcome;

  const openReservation = () => {
    dispatch(outcomeDismissed());
    navigation.navigate(routeNames.reservationDetail, { reservationId });
  };

  return (
    <Surface role="alert" style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        <IconDisc
          icon={reservationId ? CalendarCheck : CalendarX}
          tone={reservationId ? "success" : "danger"}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {reservationId ? t("wizard.recovery.booked") : t("wizard.recovery.refused")}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatStartAt(startAt)}
          </AppText>
        </View>
        <IconButton
          icon={X}
          variant="plain"
          label={t("wizard.recovery.dismiss")}
          onPress={() => dispatch(outcomeDismissed())}
        />
      </View>
      {reservationId ? (
        <Button label={t("wizard.recovery.open")} size="small" onPress={openReservation} />
      ) : (
        <AppText variant="small">{detail}</AppText>
      )}
    </Surface>
  );
};

export default BookingRecovery;

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    gap: spacing.md,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 12px 32px ${colors.black}`,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
