import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { useSelector } from "react-redux";
import useAdapters from "@hooks/useAdapters";
import { selectIsSignedIn, selectMustChangePassword, selectProfile } from "@redux/selectors";
import { parseLink } from "./linking";

/** Until the profile is loaded, a forced password change can still replace the member's routes. */
const selectCanOpenLinks = (state) =>
  selectIsSignedIn(state) && Boolean(selectProfile(state)) && !selectMustChangePassword(state);

/**
 * Opens links from the system and from notification presses on top of the current screen. The
 * latest link waits through sign-in and a forced password change.
 */
const useDeepLinks = (navigationRef) => {
  const { notifier, crashReporter } = useAdapters();
  const canOpenLinks = useSelector(selectCanOpenLinks);
  const [pendingRoute, setPendingRoute] = useState(null);

  useEffect(() => {
    const handleUrl = (url) => {
      const route = parseLink(url);
      if (route) {
        setPendingRoute(route);
      }
    };
    Linking.getInitialURL().then(handleUrl, (error) => crashReporter.report(error));
    const urlSubscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    const stopObservingPresses = notifier.onPress(handleUrl);
    return () => {
      urlSubscription.remove();
      stopObservingPresses();
    };
  }, [notifier, crashReporter]);

  useEffect(() => {
    if (pendingRoute && canOpenLinks) {
      const { name, params, pop } = pendingRoute;
      navigationRef.navigate(name, params, { pop });
      setPendingRoute(null);
    }
  }, [navigationRef, pendingRoute, canOpenLinks]);
};

export default useDeepLinks;
