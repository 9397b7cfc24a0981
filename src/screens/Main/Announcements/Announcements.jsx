import { useTranslation } from "react-i18next";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import usePagedResource from "@hooks/usePagedResource";
import AnnouncementList from "./AnnouncementList";
import AnnouncementsSkeleton from "./AnnouncementsSkeleton";

const Announcements = () => {
  const { t } = useTranslation();
  const announcements = usePagedResource("announcements");

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("announcements.title")} right={<OfflineTag />} />}
    >
      <ResourceView resources={[announcements]} skeleton={<AnnouncementsSkeleton />}>
        {(data) => (
          <AnnouncementList
            announcements={data}
            nextPageStatus={announcements.nextPageStatus}
            onEndReached={announcements.loadMore}
          />
        )}
      </ResourceView>
    </Screen>
  );
};

export default Announcements;
