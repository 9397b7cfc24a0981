/* eslint-env browser */

// Playwright serializes these functions and runs them in the page, so they use no outer variable.

/** Playwright's own offline mode would also block the app's files, which a phone always has. */
export const readOnlineStateFromCookie = () => {
  Object.defineProperty(navigator, "onLine", {
    get: () => !document.cookie.includes("isOnline=false"),
  });
};

export const dispatchConnectivityEvents = () => {
  window.dispatchEvent(new Event(navigator.onLine ? "online" : "offline"));
  navigator.connection?.dispatchEvent(new Event("change"));
};

/** `Linking.openURL` calls `window.open` in the browser, which would load another site. */
export const disableWindowOpen = () => {
  window.open = () => null;
};

/** `AppState` follows `document.visibilityState` in the browser. */
export const setVisibilityState = (value) => {
  Object.defineProperty(document, "visibilityState", { value, configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
};

export const readFakes = () => window.khazriFakes;

export const readLanguage = () => navigator.language.slice(0, 2);
