/** Chromium and the Firestore SDK log these for refusals and outages that the app handles. */
const IGNORED_MESSAGES = [/^Failed to load resource/, /@firebase\/firestore/];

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
