import Megaphone from "lucide-react-native/icons/megaphone";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import AnnouncementBody from "@components/announcement/AnnouncementBody";
import useAnnouncementReadState from "@components/announcement/useAnnouncementReadState";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import StateMessage from "@components/StateMessage";
import useConnection from "@hooks/useConnection";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import AnnouncementSkeleton from "./AnnouncementSkeleton";

/** A recent announcement comes from the cached list, so it also opens offline. */
const useAnnouncement = (announcementId) => {
  const listedAnnouncement = useResource("announcements").data?.find(
    ({ id }) => id === announcementId,
  );
  const resource = useResource(
    "announcement",
    { announcementId },
    { isEnabled: !listedAnnouncement },
  );
  return listedAnnouncement ? { data: listedAnnouncement, status: "ready" } : resource;
};

const AnnouncementDetail = ({ navigation, route }) => {
  const { announcementId } = route.params;
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const announcement = useAnnouncement(announcementId);
  const { unreadAnnouncements, markReadThrough } = useAnnouncementReadState();
  const oldestUnread = unreadAnnouncements[unreadAnnouncements.length - 1];

  // The read state is one timestamp, so marking a newer one would also hide the older unread ones.
  useEffect(() => {
    if (oldestUnread?.id === announcementId) {
      markReadThrough(oldestUnread);
    }
  }, [oldestUnread, announcementId, markReadThrough]);

  const footer = announcement.data && (
    <BottomBar isPlain>
      <Button
        label={t("announcements.reserve")}
        isDisabled={isOffline}
        onPress={() => navigation.navigate(routeNames.wizard)}
      />
    </BottomBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("announcements.detailTitle")} right={<OfflineTag />} />}
      footer={footer}
    >
      <ResourceView resources={[announcement]} skeleton={<AnnouncementSkeleton />}>
        {(data) =>
          data ? (
            <AnnouncementBody announcement={data} />
          ) : (
            <StateMessage
              icon={Megaphone}
              title={t("announcements.missingTitle")}
              message={t("announcements.missingMessage")}
              actionLabel={t("announcements.seeAll")}
              onAction={() => navigation.popTo(routeNames.announcements)}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
};

export default AnnouncementDetail;
