/* eslint-env browser */
import { createFakeNotifier } from "../fakes/createFakeNotifier";

const STORAGE_KEY = "preview.notifier";
const DELIVERY_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 6000;

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

const createBanner = ({ title, body }, onPress) => {
  const banner = createElement("button", { className: "notification", onclick: onPress });
  banner.dataset.testid = "notification-banner";
  banner.append(createElement("strong", { textContent: title }), body);
  return banner;
};

/** Shows a banner for the newest displayed notification, as the phone's system UI would. */
const showBanners = (notifier) => {
  const shownNotifications = new WeakSet(notifier.getState().displayed);
  let current = null;

  notifier.subscribe(() => {
    const newest = notifier.getState().displayed.at(-1);
    if (current?.notification !== newest) {
      current?.banner.remove();
    }
    if (newest && !shownNotifications.has(newest)) {
      shownNotifications.add(newest);
      const banner = createBanner(newest, () => notifier.pressNotification(newest.id));
      current = { notification: newest, banner };
      document.body.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    }
  });
};

/** Returns the fake notifier with banners, timed delivery and state that survives a reload. */
export const createBannerNotifier = () => {
  const notifier = createFakeNotifier(JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? undefined);
  notifier.subscribe(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(notifier.getState())));
  setInterval(() => notifier.deliverDueNotifications(Date.now()), DELIVERY_INTERVAL_MS);
  showBanners(notifier);
  return notifier;
};
