const IGNORED_MESSAGES = [
  // Chromium and the Firestore SDK log these for refusals and outages that the app handles.
  /^Failed to load resource/,
  /@firebase\/firestore/,
  // react-native-modal listens for Android's back button, which a browser does not have.
  /^BackHandler is not supported on web/,
];

/** Returns an array that receives each uncaught error and console error of `page`. */
export const collectPageErrors = (page) => {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const text = message.text();
    if (message.type() === "error" && !IGNORED_MESSAGES.some((pattern) => pattern.test(text))) {
      errors.push(text);
    }
  });
  return errors;
};
