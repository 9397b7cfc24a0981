import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import spacing, { radii } from "@assets/spacing";
import ReservationNotFound from "@components/reservation/ReservationNotFound";
import { isEntryCodeVisible, STATUS_APPEARANCES } from "@components/reservation/statusAppearance";
import useStatusExplanation from "@components/reservation/useStatusExplanation";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import Skeleton from "@components/Skeleton";
import StateMessage from "@components/StateMessage";
import useReservation from "@hooks/useReservation";
import routeNames from "@navigation/routeNames";
import { selectIsSignedIn } from "@redux/selectors";
import EntryPass from "./EntryPass";

/** The largest share of the window's height that leaves the details visible. */
const MAX_HEIGHT_SHARE = 0.5;

const EntryCode = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const { width, height } = useWindowDimensions();
  const isSignedIn = useSelector(selectIsSignedIn);
  const explainStatus = useStatusExplanation();
  const resource = useReservation(reservationId);
  const size = Math.min(width - 2 * spacing.gutter, height * MAX_HEIGHT_SHARE);

  const renderReservation = (reservation) => {
    if (!reservation) {
      return <ReservationNotFound />;
    }
    if (isEntryCodeVisible(reservation.status)) {
      return <EntryPass reservation={reservation} size={size} />;
    }
    return (
      <StateMessage
        {...STATUS_APPEARANCES[reservation.status]}
        title={t(`reservation.entry.noCodeTitle.${reservation.status}`)}
        message={explainStatus(reservation)}
        actionLabel={isSignedIn ? t("reservation.entry.openReservation") : undefined}
        onAction={() => navigation.popTo(routeNames.reservationDetail, { reservationId })}
      />
    );
  };

  const skeleton = (
    <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
      <Skeleton width={size} height={size} radius={radii.sheet} />
      <Skeleton width="55%" height={20} />
      <Skeleton width="40%" />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t("reservation.entry.title")} />}
      contentStyle={styles.content}
    >
      {/* Without a session nothing more can load, so the cache is the whole answer. */}
      {isSignedIn ? (
        <ResourceView resources={[resource]} skeleton={skeleton}>
          {renderReservation}
        </ResourceView>
      ) : (
        renderReservation(resource.data)
      )}
    </Screen>
  );
};

export default EntryCode;

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.lg },
  skeleton: { alignItems: "center", gap: spacing.lg },
});
