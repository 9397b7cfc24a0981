import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import House from "lucide-react-native/icons/house";
import MapIcon from "lucide-react-native/icons/map";
import Ticket from "lucide-react-native/icons/ticket";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { ClubMap, Home, Profile, Queue, Reservations } from "@screens/index";
import routeNames from "./routeNames";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const GuestTabs = () => {
  const { t } = useTranslation();
  const tabs = [
    { name: routeNames.home, screen: Home, title: t("common.tabs.home"), icon: House },
    { name: routeNames.clubMap, screen: ClubMap, title: t("common.tabs.map"), icon: MapIcon },
    {
      name: routeNames.reservations,
      screen: Reservations,
      title: t("common.tabs.reservations"),
      icon: Ticket,
    },
    { name: routeNames.queue, screen: Queue, title: t("common.tabs.queue"), icon: UsersRound },
    { name: routeNames.profile, screen: Profile, title: t("common.tabs.profile"), icon: UserRound },
  ];

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, screen, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{ title, tabBarIcon: icon }}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default GuestTabs;
