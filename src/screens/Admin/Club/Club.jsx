import ChartColumn from "lucide-react-native/icons/chart-column";
import Martini from "lucide-react-native/icons/martini";
import Megaphone from "lucide-react-native/icons/megaphone";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Sofa from "lucide-react-native/icons/sofa";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { getBusinessDate } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import AdminBadge from "@components/AdminBadge";
import ListRow from "@components/ListRow";
import OfflineNotice from "@components/OfflineNotice";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import Surface from "@components/Surface";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { selectIsManager } from "@redux/selectors";
import BookingSwitch from "./BookingSwitch";
import BookingSwitchSkeleton from "./BookingSwitchSkeleton";
import ClubTile from "./ClubTile";

const Club = ({ navigation }) => {
  const { t } = useTranslation();
  const tonight = getBusinessDate(useNow());
  const isLocked = !useSelector(selectIsManager);
  const settingsResource = useResource("reservationSettings");
  const { data: menuItems = [] } = useResource("menuItems");
  const soldOutCount = menuItems.filter(({ available }) => !available).length;

  return (
    <Screen
      header={<ScreenHeader title={t("club.title")} right={<AdminBadge />} />}
      contentStyle={styles.content}
    >
      <ResourceView resources={[settingsResource]} skeleton={<BookingSwitchSkeleton />} isCompact>
        {(settings) => (
          <>
            <OfflineNotice />
            <BookingSwitch settings={settings} />
          </>
        )}
      </ResourceView>
      <View style={styles.row}>
        <ClubTile
          icon={Martini}
          title={t("club.menu")}
          detail={
            soldOutCount > 0
              ? t("club.soldOutCount", { count: soldOutCount })
              : t("club.menuDetail")
          }
          routeName={routeNames.clubMenu}
        />
        <ClubTile
          icon={Sofa}
          title={t("club.tables")}
          detail={t("club.tablesDetail")}
          routeName={routeNames.clubTables}
          isLocked={isLocked}
        />
      </View>
      <View style={styles.row}>
        <ClubTile
          icon={SlidersHorizontal}
          title={t("club.settings")}
          detail={t("club.settingsDetail")}
          routeName={routeNames.clubSettings}
          isLocked={isLocked}
        />
        <ClubTile
          icon={Megaphone}
          title={t("club.announcement")}
          detail={t("club.announcementDetail")}
          routeName={routeNames.announcementComposer}
          isLocked={isLocked}
        />
      </View>
      <Surface isList>
        <ListRow
          icon={ChartColumn}
          tone="vip"
          title={t("summary.title")}
          subtitle={t("club.summaryDetail")}
          onPress={() => navigation.navigate(routeNames.nightSummary, { businessDate: tonight })}
        />
      </Surface>
    </Screen>
  );
};

export default Club;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
});
