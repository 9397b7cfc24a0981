import { addQueueEntry, addReservation } from "../../seed/seedHelpers.js";
import { RESERVATION_IDS } from "../../seed/seedIds.js";
import { getNightTime } from "../../seed/seedTimes.js";

const pressButton = (scope, name) => scope.getByRole("button", { name, exact: true }).click();
const waitForHeading = (page, name) => page.getByRole("heading", { name, exact: true }).waitFor();
const showTab = (page, name) => page.getByRole("tab", { name }).click();
const openAdminArea = ({ page, t }) =>
  page.getByRole("button", { name: t("home.adminArea") }).click();

const openNight = async (context) => {
  await openAdminArea(context);
  await context.page.getByRole("tab", { name: context.t("night.tabs.toConfirm") }).waitFor();
};

const closeSheet = async ({ page, t }) => {
  await pressButton(page.getByRole("dialog"), t("ui.close"));
  await page.getByRole("dialog").waitFor({ state: "hidden" });
};

export default [
  {
    name: "list",
    username: "manager",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      const startAt = getNightTime(Date.now(), 2, "23:00");
      await addReservation(backend, { userId: "anna", status: "pending", startAt });
    },
    run: async (context) => {
      const { page, app, t, capture } = context;
      await page.getByRole("button", { name: t("home.adminArea") }).waitFor();
      app.stallBackend();
      await openAdminArea(context);
      await capture("night-loading");
      app.restoreBackend();
      await page.getByTestId(`party-${RESERVATION_IDS.tonightPending}`).waitFor();
      await capture("night-to-confirm");
      for (const tab of ["expected", "seated", "done"]) {
        await showTab(page, t(`night.tabs.${tab}`));
        await capture(`night-${tab}`);
      }
      await page.getByRole("searchbox").fill("zzz");
      await capture("night-no-match");
      await page.getByRole("searchbox").fill("");
      await showTab(page, t("night.tabs.expected"));
      await app.goOffline();
      await page.getByText(t("night.offline")).waitFor();
      await capture("night-offline");
      await page
        .getByRole("button", { name: t("common.tonight") })
        .last()
        .click();
      await capture("night-calendar");
    },
  },
  {
    name: "door",
    username: "door",
    prepare: ({ openClubAllDay }) => openClubAllDay(),
    run: async (context) => {
      const { page, app, t, capture, readDocument } = context;
      const readCode = async (id) => (await readDocument(`reservations/${id}`)).entryCode;
      const captureResult = async (code, outcome) => {
        await page.getByLabel(t("door.codeLabel"), { exact: true }).fill(code);
        await pressButton(page, t("door.checkCode"));
        await waitForHeading(page, t(`door.titles.${outcome}`));
        await capture(`door-${outcome}`);
        await pressButton(page, t("door.nextGuest"));
      };
      const confirmedCode = await readCode(RESERVATION_IDS.tonightConfirmed);

      await openNight(context);
      await pressButton(page, t("night.bar.scan"));
      await captureResult(confirmedCode, "accepted");
      await capture("door-scanner");
      await captureResult(confirmedCode, "alreadyCheckedIn");
      await captureResult(await readCode(RESERVATION_IDS.tonightPendingVip), "notConfirmed");
      await captureResult(await readCode(RESERVATION_IDS.leylaUpcoming), "wrongNight");
      await captureResult(await readCode(RESERVATION_IDS.tonightCancelled), "reservationCancelled");
      await captureResult(await readCode(RESERVATION_IDS.tonightPaid), "billPaid");
      await captureResult("000000", "unknownCode");
      await app.goOffline();
      await captureResult(confirmedCode, "cannotCheck");
      await app.goOnline();
      await pressButton(page, t("ui.close"));
      await app.evaluateFakes((fakes) => fakes.scanner.setPermission("denied"));
      await pressButton(page, t("night.bar.scan"));
      await capture("door-camera-denied");
    },
  },
  {
    name: "bill",
    username: "manager",
    prepare: ({ openClubAllDay }) => openClubAllDay(),
    run: async (context) => {
      const { page, t, capture } = context;
      await openNight(context);
      await page.getByRole("searchbox").fill("murad");
      await pressButton(page, t("night.openBill"));
      await page.getByRole("button", { name: t("bill.complete") }).waitFor();
      await capture("bill-open");
      await page.getByRole("button", { name: t("receipt.discount") }).click();
      await capture("bill-discount");
      await closeSheet(context);
      await page.getByText(t("receipt.total"), { exact: true }).scrollIntoViewIfNeeded();
      await capture("bill-totals");
      await page.getByRole("button", { name: t("bill.customLine.title") }).click();
      await capture("bill-amount");
      await closeSheet(context);
      await showTab(page, t("bill.menu"));
      await page
        .getByRole("button", { name: t("ui.increase", { label: "" }) })
        .first()
        .click();
      await capture("bill-menu");
      await pressButton(page, t("bill.addToBill"));
      await pressButton(page, t("bill.complete"));
      await page.getByLabel(t("bill.payment.cardAmount"), { exact: true }).fill("120,50");
      await capture("bill-payment");
      await pressButton(page, t("common.continue"));
      await capture("bill-review");
      await pressButton(page, t("bill.payment.confirm"));
      await page.getByText(t("bill.paid.message")).waitFor();
      await capture("bill-paid");
    },
  },
  {
    name: "empty-bill",
    username: "door",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      await addReservation(backend, { userId: "anna" });
    },
    run: async (context) => {
      const { page, app, t, capture } = context;
      await openNight(context);
      await page.getByRole("searchbox").fill("Анна");
      await pressButton(page, t("door.checkIn"));
      await pressButton(page, t("door.undo"));
      await waitForHeading(page, t("door.titles.undone"));
      await capture("door-undone");
      await pressButton(page, t("door.checkIn"));
      await pressButton(page, t("night.openBill"));
      await waitForHeading(page, t("bill.empty.title"));
      await capture("bill-empty");
      await app.goOffline();
      await page.getByRole("button", { name: t("common.retry") }).waitFor();
      await capture("bill-offline");
    },
  },
  {
    name: "queue",
    username: "door",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      await addQueueEntry(backend, { userId: "anna", state: "called", guestCount: 4 });
      await addQueueEntry(backend, { userId: "ilqar", state: "expired" });
    },
    run: async (context) => {
      const { page, app, t, capture, callFunctionAs, findDocuments } = context;
      await openNight(context);
      await pressButton(page, t("adminQueue.title"));
      const admitButton = page.getByRole("button", { name: t("adminQueue.admit") }).first();
      await admitButton.waitFor();
      await capture("admin-queue");
      await admitButton.click();
      await page.getByRole("radio").nth(1).click();
      await capture("admin-queue-admit");
      await closeSheet(context);
      await pressButton(page, t("adminQueue.walkIn.title"));
      await capture("admin-queue-walk-in");
      await closeSheet(context);
      for (const { id: queueEntryId } of await findDocuments("queueEntries")) {
        await callFunctionAs("door", "admitQueueEntry", { queueEntryId });
      }
      await waitForHeading(page, t("adminQueue.empty.title"));
      await capture("admin-queue-empty");
      await app.goOffline();
      await capture("admin-queue-offline");
    },
  },
];
