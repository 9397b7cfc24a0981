import { waitUntil } from "../../../dev/automation/waitUntil.mjs";

const readNotifierState = (app) => app.evaluateFakes((fakes) => fakes.notifier.getState());

export const setPermission = (app, permission) =>
  app.evaluateFakes((fakes, value) => fakes.notifier.setPermission(value), permission);

export const listDisplayedTitles = async (app) =>
  (await readNotifierState(app)).displayed.map(({ title }) => title);

export const listScheduled = async (app) => (await readNotifierState(app)).scheduled;

export const waitForScheduledCount = (app, count) =>
  waitUntil(async () => (await listScheduled(app)).length === count);

export const getNotificationBanner = (page) => page.getByTestId("notification-banner");
