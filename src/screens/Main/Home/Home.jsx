import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import spacing from "@assets/spacing";
import LatestAnnouncementBanner from "@components/announcement/LatestAnnouncementBanner";
import OfflineNotice from "@components/OfflineNotice";
import QueueStatusRow from "@components/queue/QueueStatusRow";
import Screen from "@components/Screen";
import { selectIsAdmin } from "@redux/selectors";
import AdminPanel from "./AdminPanel";
import HomeCards from "./HomeCards";
import HomeHeader from "./HomeHeader";
import NextReservation from "./NextReservation";
import QuickActions from "./QuickActions";

const Home = () => {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <Screen glow header={<HomeHeader />} contentStyle={styles.content}>
      {isAdmin && <AdminPanel />}
      <HomeCards />
      <QuickActions />
      <NextReservation />
      <OfflineNotice message={t("home.offlineBooking")} />
      <QueueStatusRow />
      <LatestAnnouncementBanner />
    </Screen>
  );
};

export default Home;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
