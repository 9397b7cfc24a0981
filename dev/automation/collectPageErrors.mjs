const FAILING_MESSAGE_TYPES = ["error", "warning"];

/** Messages of the browser and of libraries, which the app's code cannot prevent. */
const IGNORED_MESSAGES = [
  // Chromium and the Firestore SDK log these for refusals and outages that the app handles.
  /^Failed to load resource/,
  /@firebase\/firestore/,
  // react-native-modal listens for Android's back button, which a browser does not have.
  /^BackHandler is not supported on web/,
  // A browser has no native driver for the animations of react-native-modal and of the toasts.
  /^Animated: `useNativeDriver` is not supported/,
  // Reanimated announces the setting in a development build.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that receives each uncaught error, console error and warning of `page`. */
export const collectPageErrors = (page) => {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const text = message.text();
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(text));
    if (FAILING_MESSAGE_TYPES.includes(message.type()) && !isIgnored) {
      errors.push(text);
    }
  });
  return errors;
};
