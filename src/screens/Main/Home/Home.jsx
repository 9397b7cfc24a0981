import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import spacing from "@assets/spacing";
import LatestAnnouncementBanner from "@components/announcement/LatestAnnouncementBanner";
import QueueStatusRow from "@components/queue/QueueStatusRow";
import Screen from "@components/Screen";
import { selectIsAdmin } from "@redux/selectors";
import AdminPanel from "./AdminPanel";
import HomeCards from "./HomeCards";
import HomeHeader from "./HomeHeader";
import NextReservation from "./NextReservation";
import QuickActions from "./QuickActions";

const Home = () => {
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <Screen glow header={<HomeHeader />} contentStyle={styles.content}>
      {isAdmin && <AdminPanel />}
      <HomeCards />
      <QuickActions />
      <NextReservation />
      <QueueStatusRow />
      <LatestAnnouncementBanner />
    </Screen>
  );
};

export default Home;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
