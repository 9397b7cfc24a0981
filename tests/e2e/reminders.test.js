import { HOUR_MS } from "@khazri/domain/businessDate";
import { addReservation } from "../../dev/seed/seedHelpers";
import { getNightTime } from "../../dev/seed/seedTimes";
import {
  callFunctionAs,
  database,
  getButton,
  getTab,
  logOut,
  openApp,
  signIn,
  waitUntil,
} from "./support";
import {
  getNotificationBanner,
  listScheduled,
  setPermission,
  waitForScheduledCount,
} from "./support/notifications";
import { fillWizard } from "./support/wizard";

/** Signs Anna in with one reservation, and resolves once its two reminders are scheduled. */
const openWithReservation = async ({ status = "confirmed", appOptions } = {}) => {
  const startAt = getNightTime(Date.now(), 2, "23:00");
  const { id } = await addReservation({ database }, { userId: "anna", status, startAt });
  const app = await openApp(appOptions);
  await setPermission(app, "granted");
  await signIn(app.page, "anna");
  await waitForScheduledCount(app, 2);
  return { app, page: app.page, reservationId: id, startAt };
};

test("allowing notifications after the first booking schedules its reminders", async () => {
  const app = await openApp();
  await signIn(app.page, "anna");
  await fillWizard(app.page);
  await getButton(app.page, "Reserve T12").click();

  await getButton(app.page, "Allow").click();

  await waitForScheduledCount(app, 2);
});

test("a cancellation by the club notifies and leaves no reminder", async () => {
  const { app, page, reservationId } = await openWithReservation();

  await callFunctionAs("manager", "cancelReservation", {
    reservationId,
    cancellationReason: "Private event",
  });

  await expect(getNotificationBanner(page)).toContainText("Private event");
  await waitForScheduledCount(app, 0);
});

test("signing out leaves no reminder", async () => {
  const { app, page } = await openWithReservation();

  await logOut(page);

  await waitForScheduledCount(app, 0);
});

test("a confirmation by the club notifies", async () => {
  const { page, reservationId } = await openWithReservation({ status: "pending" });

  await callFunctionAs("manager", "confirmReservation", { reservationId });

  await expect(getNotificationBanner(page)).toContainText("Your table is confirmed");
});

test("an offline launch keeps the reminders", async () => {
  const { app, page } = await openWithReservation();

  await app.goOffline();
  await app.relaunch();

  await page.getByText("Offline", { exact: true }).first().waitFor();
  expect(await listScheduled(app)).toHaveLength(2);
});

test("the notification toggle removes the reminders", async () => {
  const { app, page } = await openWithReservation();

  await getTab(page, "Profile").click();
  await page.getByRole("switch", { name: "Notifications" }).click();

  await waitForScheduledCount(app, 0);
});

test("a phone clock that is an hour fast moves the reminders by that hour", async () => {
  const appOptions = { clockTime: Date.now() + HOUR_MS };
  const { app, startAt } = await openWithReservation({ appOptions });
  const toleranceMs = 30000;

  // The start reminder is due one hour before `startAt`, when this phone's clock reads `startAt`.
  await waitUntil(async () =>
    (await listScheduled(app)).some(({ time }) => Math.abs(time - startAt) < toleranceMs),
  );
});
