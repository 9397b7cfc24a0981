import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, userEvent } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";
import ToastHost from "@components/ToastHost";
import AdaptersContext from "@context/AdaptersContext";
import routeNames from "@navigation/routeNames";
import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { createResourceAction, createTestStore } from "./createTestStore";
import { renderWithTextCheck } from "./renderWithTextCheck";

export { FAILED, LOADING } from "./createTestStore";

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

/**
 * Renders `ScreenComponent` above a route named "Previous", with the real store, fake adapters and
 * an empty screen for every route of the app. Other options go to createTestStore.
 */
export const renderScreen = async (
  ScreenComponent,
  { params, adapters = createFakeAdapters(), store, ...storeOptions } = {},
) => {
  const testStore = store ?? createTestStore(storeOptions);
  const navigation = createNavigationContainerRef();
  const initialState = { index: 1, routes: [{ name: "Previous" }, { name: "Subject", params }] };

  renderWithTextCheck(
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <Provider store={testStore}>
          <NavigationContainer ref={navigation} initialState={initialState}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={ScreenComponent} />
              {["Previous", ...Object.values(routeNames)].map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
        <ToastHost />
      </AdaptersContext>
    </GestureHandlerRootView>,
  );
  // Lets effects that await an adapter settle.
  await act(async () => {});

  return {
    adapters,
    navigation,
    store: testStore,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getCurrentRoute: () => navigation.getCurrentRoute(),
    /** Delivers `data` for a resource key, as its listener would. */
    deliverResource: (key, data) =>
      act(async () => testStore.dispatch(createResourceAction(key, data))),
  };
};

/** A sheet finishes opening or closing within this time. */
export const SHEET_ANIMATION_MS = 1000;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
