import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import Skeleton from "@components/Skeleton";
import StateMessage from "@components/StateMessage";
import useResource from "@hooks/useResource";
import DirectionsBar from "./DirectionsBar";
import StreetMap from "./StreetMap";
import VenueDetails from "./VenueDetails";

const Venue = () => {
  const { t } = useTranslation();
  const venueResource = useResource("venue");

  return (
    <Screen
      header={<ScreenHeader title={t("floor.venueTitle")} right={<OfflineTag />} />}
      footer={venueResource.data && <DirectionsBar venue={venueResource.data} />}
      contentStyle={styles.content}
    >
      <ResourceView
        resources={[venueResource]}
        skeleton={
          <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.skeleton}>
            <Skeleton height="auto" radius={radii.card} style={styles.mapSkeleton} />
            <Skeleton height={192} radius={radii.card} />
          </View>
        }
      >
        {(venue) =>
          venue ? (
            <>
              <StreetMap venue={venue} />
              <VenueDetails venue={venue} />
            </>
          ) : (
            <StateMessage icon={MapPinOff} title={t("floor.noVenue")} />
          )
        }
      </ResourceView>
    </Screen>
  );
};

export default Venue;

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xs },
  skeleton: { flex: 1, gap: spacing.lg },
  mapSkeleton: { flex: 1 },
});
