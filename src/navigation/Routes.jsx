import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useLayoutEffect } from "react";
import { useSelector, useStore } from "react-redux";
import colors from "@assets/colors";
import BookingRecovery from "@components/booking/BookingRecovery";
import QueueCallHost from "@components/queue/QueueCallHost";
import useAdapters from "@hooks/useAdapters";
import i18n from "@i18n/i18n";
import startNotifications from "@redux/notifications/startNotifications";
import {
  selectIsAdmin,
  selectIsSignedIn,
  selectLanguage,
  selectMustChangePassword,
  selectUserId,
} from "@redux/selectors";
import startSubscriptions from "@redux/subscriptions/startSubscriptions";
import {
  ADMIN_ROUTES,
  MEMBER_ROUTES,
  SIGNED_OUT_ROUTES,
  TEMPORARY_PASSWORD_ROUTES,
} from "./stackRoutes";
import useDeepLinks from "./useDeepLinks";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.surface },
};

const selectRoutes = (state) => {
  if (!selectIsSignedIn(state)) {
    return SIGNED_OUT_ROUTES;
  }
  if (selectMustChangePassword(state)) {
    return TEMPORARY_PASSWORD_ROUTES;
  }
  return selectIsAdmin(state) ? ADMIN_ROUTES : MEMBER_ROUTES;
};

const Routes = () => {
  const store = useStore();
  const adapters = useAdapters();
  const navigationRef = useNavigationContainerRef();
  const routes = useSelector(selectRoutes);
  const userId = useSelector(selectUserId);
  const language = useSelector(selectLanguage);

  useEffect(() => startSubscriptions(store), [store]);
  useEffect(() => startNotifications(store, adapters), [store, adapters]);
  useDeepLinks(navigationRef);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <QueueCallHost>
      <NavigationContainer
        ref={navigationRef}
        theme={NAVIGATION_THEME}
        onReady={() => adapters.launchScreen.hide()}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* The key closes the last user's screens when the user changes. */}
          <Stack.Group navigationKey={userId ?? "signedOut"}>
            {routes.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        <BookingRecovery />
      </NavigationContainer>
    </QueueCallHost>
  );
};

export default Routes;
