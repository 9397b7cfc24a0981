import { configureStore } from "@reduxjs/toolkit";
import { buildProfile, buildReservation, parseBakuTime } from "@tests/app/support/builders";
import { createResourceAction, createTestStore } from "@tests/app/support/createTestStore";
import { startTestNotifications } from "@tests/app/support/startTestNotifications";
import rootReducer from "../rootReducer";
import { clockOffsetMeasured } from "../slices/connectionSlice";
import { languageChosen } from "../slices/deviceSlice";
import { permissionRead } from "../slices/notificationsSlice";
import { preferencesChanged } from "../slices/resourcesSlice";
import { signedOut } from "../slices/sessionSlice";

const EARLIER_REMINDER = { id: "startReminder:earlier", time: parseBakuTime("2027-01-17 22:00") };

const startWithReservation = (options) =>
  startTestNotifications({ resources: { activeReservations: [buildReservation()] }, ...options });

/** The state at a launch before the server has answered: the cache holds no reservation. */
const startFromCache = () => {
  const resources = { profile: { data: buildProfile() }, activeReservations: { data: [] } };
  const preloadedState = { ...createTestStore().getState(), resources };
  const store = configureStore({ reducer: rootReducer, preloadedState });
  return startTestNotifications({ store, scheduled: [EARLIER_REMINDER] });
};

const listTimes = (app) => app.listScheduled().map(({ time }) => time);

test("reminders follow a changed arrival time", async () => {
  const app = await startWithReservation();
  const startAt = parseBakuTime("2027-01-16 23:30");

  await app.deliverResource("activeReservations", [buildReservation({ startAt })]);

  expect(listTimes(app)).toEqual([
    parseBakuTime("2027-01-16 20:30"),
    parseBakuTime("2027-01-16 22:30"),
  ]);
});

test("reminders follow the language", async () => {
  const app = await startWithReservation();

  await app.dispatch(languageChosen("ru"));

  expect(app.listScheduled().map(({ title }) => title)).toEqual([
    "Планы в силе?",
    "Ждём вас через час",
  ]);
});

test("reminders follow the measured clock offset", async () => {
  const app = await startWithReservation();

  await app.dispatch(clockOffsetMeasured(-3600000));

  expect(listTimes(app)[0]).toBe(parseBakuTime("2027-01-16 21:00"));
});

test("no reminder remains for a reservation that is no longer active", async () => {
  const app = await startWithReservation();

  await app.deliverResource("activeReservations", []);

  expect(app.listScheduled()).toEqual([]);
});

test("no reminder remains after a sign-out that interrupts scheduling", async () => {
  const app = await startTestNotifications();

  app.store.dispatch(createResourceAction("activeReservations", [buildReservation()]));
  await app.dispatch(signedOut());

  expect(app.listScheduled()).toEqual([]);
});

test("reminders return when the toggle is turned on again", async () => {
  const app = await startWithReservation();
  await app.dispatch(preferencesChanged({ notificationsEnabled: false }));
  expect(app.listScheduled()).toEqual([]);

  await app.dispatch(preferencesChanged({ notificationsEnabled: true }));

  expect(app.listScheduled()).toHaveLength(2);
});

test("reminders are scheduled once the permission is granted", async () => {
  const app = await startWithReservation({ permission: "undetermined" });

  await app.dispatch(permissionRead(await app.notifier.requestPermission()));

  expect(app.listScheduled()).toHaveLength(2);
});

test("cached data leaves the schedule alone", async () => {
  const app = await startFromCache();

  expect(app.listScheduled()).toEqual([EARLIER_REMINDER]);
});

test("the first sync removes the reminders of a reservation cancelled meanwhile", async () => {
  const app = await startFromCache();

  await app.deliverResource("activeReservations", []);

  expect(app.listScheduled()).toEqual([]);
});

test("the toggle removes reminders before any sync", async () => {
  const app = await startFromCache();

  await app.dispatch(preferencesChanged({ notificationsEnabled: false }));

  expect(app.listScheduled()).toEqual([]);
});

test("a notifier failure is reported and does not stop later syncs", async () => {
  const app = await startTestNotifications();
  const error = new Error("The notification store is unavailable.");
  jest.spyOn(app.notifier, "getScheduledIds").mockRejectedValueOnce(error);
  await app.deliverResource("activeReservations", [buildReservation()]);

  await app.dispatch(languageChosen("az"));

  expect(app.crashReporter.calls).toEqual([error]);
  expect(app.listScheduled()).toHaveLength(2);
});
