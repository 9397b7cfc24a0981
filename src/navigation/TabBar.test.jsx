import { render, screen, userEvent } from "@testing-library/react-native";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import House from "lucide-react-native/icons/house";
import TabBar from "./TabBar";

jest.useFakeTimers();

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;
const renderTabBar = (props) => <TabBar {...props} />;

test("selects the pressed tab", async () => {
  render(
    <NavigationContainer>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ tabBarIcon: House }}>
        <Tabs.Screen name="home" component={EmptyScreen} options={{ title: "Home" }} />
        <Tabs.Screen name="queue" component={EmptyScreen} options={{ title: "Queue" }} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );

  await userEvent.press(screen.getByRole("tab", { name: "Queue" }));

  expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Queue");
});
