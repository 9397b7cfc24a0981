import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import HallBrowserSkeleton from "@components/floorPlan/HallBrowserSkeleton";
import NightChipsSkeleton from "@components/night/NightChipsSkeleton";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import useResource from "@hooks/useResource";
import NightBrowser from "./NightBrowser";
import VenueHeader from "./VenueHeader";

const ClubMap = () => {
  const { t } = useTranslation();
  const settingsResource = useResource("reservationSettings");
  const hallsResource = useResource("halls");
  const featuresResource = useResource("mapFeatures");
  // Kept here, so that it outlasts the offline state.
  const [pickedDate, setPickedDate] = useState(null);

  return (
    <Screen header={<VenueHeader settings={settingsResource.data} />} contentStyle={styles.content}>
      <ResourceView
        resources={[settingsResource, hallsResource, featuresResource]}
        requiresConnection
        offlineMessage={t("floor.mapOffline")}
        skeleton={
          <>
            <NightChipsSkeleton />
            <HallBrowserSkeleton />
          </>
        }
      >
        {(settings, halls, features) => (
          <NightBrowser
            settings={settings}
            halls={halls}
            features={features}
            pickedDate={pickedDate}
            onPickDate={setPickedDate}
          />
        )}
      </ResourceView>
    </Screen>
  );
};

export default ClubMap;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
