import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { gradients } from "@assets/colors";
import spacing from "@assets/spacing";
import AnnouncementCard from "@components/announcement/AnnouncementCard";
import { isUnread } from "@components/announcement/readState";
import NextPageFooter from "@components/NextPageFooter";
import PermissionDeniedNotice from "@components/notification/PermissionDeniedNotice";
import StateMessage from "@components/StateMessage";
import routeNames from "@navigation/routeNames";
import AnnouncementRow from "./AnnouncementRow";
import useReadTimeAtOpening from "./useReadTimeAtOpening";

const getItemType = (_announcement, index) => (index === 0 ? "card" : "row");

const AnnouncementList = ({ announcements, nextPageStatus, onEndReached }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readTime = useReadTimeAtOpening();

  const openAnnouncement = useCallback(
    (announcementId) => navigation.navigate(routeNames.announcementDetail, { announcementId }),
    [navigation],
  );

  const renderAnnouncement = ({ item, index }) =>
    index === 0 ? (
      <AnnouncementCard
        announcement={item}
        isUnread={isUnread(item, readTime)}
        onPress={() => openAnnouncement(item.id)}
        style={styles.card}
      />
    ) : (
      <AnnouncementRow
        announcement={item}
        isUnread={isUnread(item, readTime)}
        gradient={gradients.cards[(index - 1) % gradients.cards.length]}
        onOpen={openAnnouncement}
      />
    );

  if (announcements.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <PermissionDeniedNotice />
        <StateMessage
          icon={Megaphone}
          title={t("announcements.emptyTitle")}
          message={t("announcements.emptyMessage")}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={announcements}
      keyExtractor={({ id }) => id}
      getItemType={getItemType}
      renderItem={renderAnnouncement}
      ListHeaderComponent={PermissionDeniedNotice}
      ListFooterComponent={<NextPageFooter status={nextPageStatus} />}
      // A new announcement must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      onEndReached={onEndReached}
    />
  );
};

export default AnnouncementList;

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  card: { minHeight: 176, justifyContent: "flex-end", marginBottom: spacing.md },
});
