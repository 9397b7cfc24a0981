import { useNavigation } from "@react-navigation/native";
import { radii } from "@assets/spacing";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import Skeleton from "../Skeleton";
import AnnouncementCard, { ANNOUNCEMENT_CARD_HEIGHT } from "./AnnouncementCard";

/** Renders nothing if there is no announcement to show. */
const LatestAnnouncementBanner = () => {
  const navigation = useNavigation();
  const { data: announcements, status } = useResource("announcements");
  const announcement = announcements?.[0];

  if (status === "loading") {
    return <Skeleton height={ANNOUNCEMENT_CARD_HEIGHT} radius={radii.card} />;
  }
  if (!announcement) {
    return null;
  }
  return (
    <AnnouncementCard
      announcement={announcement}
      onPress={() =>
        navigation.navigate(routeNames.announcementDetail, { announcementId: announcement.id })
      }
    />
  );
};

export default LatestAnnouncementBanner;
