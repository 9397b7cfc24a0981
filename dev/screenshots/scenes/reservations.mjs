import { closeSheet, pressButton } from "../../automation/adminNavigation.mjs";
import { addReservation } from "../../seed/seedHelpers.js";
import { RESERVATION_IDS } from "../../seed/seedIds.js";
import { getNightTime } from "../../seed/seedTimes.js";

const UPCOMING_PATH = `reservations/${RESERVATION_IDS.leylaUpcoming}`;

const openList = ({ page, t }) =>
  page.getByRole("tab", { name: t("common.tabs.reservations") }).click();

const openCard = async (page, name) => {
  await page.getByTestId("reservation-list").getByRole("button", { name }).first().click();
  await page.getByTestId("receipt").waitFor();
};

/** Opens any reservation by its link, through a press on a notification. */
const openLink = async ({ app, page }, reservationId) => {
  await app.evaluateFakes(({ notifier }, url) => {
    notifier.setPermission("granted");
    return notifier.show({ id: "link", title: "Link", body: url, url });
  }, `khazri://reservations/${reservationId}`);
  await page.getByTestId("notification-banner").click();
};

export default [
  {
    name: "upcoming",
    username: "leyla",
    prepare: (backend) =>
      addReservation(backend, {
        userId: "leyla",
        status: "pending",
        tableId: "S5",
        startAt: getNightTime(Date.now(), 5, "00:30"),
      }),
    run: async (context) => {
      const { page, app, t, captureScreenshot, database } = context;
      await openList(context);
      await captureScreenshot("reservations-active");
      await openCard(page, /T4/);
      await captureScreenshot("reservation-confirmed");
      await page.getByText(t("common.callClub")).scrollIntoViewIfNeeded();
      await captureScreenshot("reservation-notes");

      for (const action of ["updateGuestCount", "changeArrivalTime", "cancel"]) {
        await pressButton(page, t(`reservation.actions.${action}`));
        await captureScreenshot(`reservation-sheet-${action}`);
        await closeSheet(context);
      }

      await page.getByTestId("entry-qr").click();
      await captureScreenshot("entry-code");
      await database.doc(UPCOMING_PATH).update({ status: "cancelled", cancelledBy: "club" });
      await page.getByText(t("reservation.entry.noCodeTitle.cancelled")).waitFor();
      await captureScreenshot("entry-code-cancelled");
      await database.doc(UPCOMING_PATH).update({ status: "confirmed", startAt: new Date() });
      await pressButton(page, t("ui.close"));
      await pressButton(page, t("reservation.actions.cancel"));
      await captureScreenshot("reservation-sheet-deadline");
      await closeSheet(context);

      await database.doc(UPCOMING_PATH).update({ status: "seated" });
      await page.getByText(t("reservation.entry.reentryHint")).waitFor();
      await captureScreenshot("reservation-seated");
      await pressButton(page, t("ui.back"));
      await openCard(page, /S5/);
      await captureScreenshot("reservation-pending");
      await pressButton(page, t("ui.back"));
      await app.goOffline();
      await captureScreenshot("reservations-offline");
      await openCard(page, /T4/);
      await captureScreenshot("reservation-offline");
    },
  },
  {
    name: "past",
    username: "leyla",
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openList(context);
      await page.getByRole("tab", { name: t("reservation.list.tabs.past") }).click();
      await captureScreenshot("reservations-past");
      const cardNames = {
        paid: /T10/,
        discounted: /V1/,
        cancelled: t("reservation.status.cancelled"),
        "no-show": t("reservation.status.noShow"),
      };
      for (const [name, cardName] of Object.entries(cardNames)) {
        await openCard(page, cardName);
        await captureScreenshot(`reservation-${name}`);
        await pressButton(page, t("ui.back"));
      }
    },
  },
  {
    name: "new",
    username: "leyla",
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openLink(context, RESERVATION_IDS.leylaPaid);
      await pressButton(page, t("reservation.actions.bookAgain"));
      await pressButton(page, t("wizard.submit.label", { table: "T10" }));
      await page.getByText(t("reservation.detail.booked.confirmed")).waitFor();
      await captureScreenshot("reservation-new");
    },
  },
  {
    name: "pre-order",
    username: "leyla",
    run: async (context) => {
      const { page, t, captureScreenshot, database } = context;
      await openList(context);
      await openCard(page, /T4/);
      await pressButton(page, t("reservation.actions.updatePreOrder"));
      await captureScreenshot("pre-order");
      await page
        .getByRole("button", { name: t("ui.increase", { label: "" }) })
        .nth(1)
        .click();
      await pressButton(page, t("reservation.preOrder.review"));
      await captureScreenshot("pre-order-review");
      await closeSheet(context);
      await database.doc("menuItems/cremant-rose").update({ available: false });
      await page.getByText(t("reservation.preOrder.soldOut")).waitFor();
      await captureScreenshot("pre-order-sold-out");
    },
  },
  {
    name: "long-receipt",
    username: "zahra",
    prepare: async (backend) => {
      const menuItems = await backend.findDocuments("menuItems");
      await addReservation(backend, {
        userId: "zahra",
        status: "billCompleted",
        items: Object.fromEntries(menuItems.slice(0, 30).map(({ id }) => [id, 99])),
        discount: 1250000,
      });
    },
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openList(context);
      await page.getByRole("tab", { name: t("reservation.list.tabs.past") }).click();
      await openCard(page, /T12/);
      await captureScreenshot("reservation-long-top");
      await page.getByText(t("receipt.notFiscal")).scrollIntoViewIfNeeded();
      await captureScreenshot("reservation-long-bottom");
    },
  },
  {
    name: "empty",
    username: "anna",
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openList(context);
      await captureScreenshot("reservations-empty");
      await page.getByRole("tab", { name: t("reservation.list.tabs.past") }).click();
      await app.goOffline();
      await captureScreenshot("reservations-empty-offline");
    },
  },
  {
    name: "links",
    username: "leyla",
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openLink(context, RESERVATION_IDS.leylaCancelledByClub);
      await page.getByTestId("receipt").waitFor();
      await captureScreenshot("reservation-cancelled-by-club");
      await pressButton(page, t("ui.back"));
      await openLink(context, RESERVATION_IDS.ilqarPaid);
      await page.getByText(t("reservation.notFound.title")).waitFor();
      await captureScreenshot("reservation-not-found");
      await pressButton(page, t("ui.back"));
      await app.goOffline();
      await openLink(context, "unknown");
      await page.getByText(t("common.offlineTitle")).waitFor();
      await captureScreenshot("reservation-uncached-offline");
    },
  },
  {
    name: "admin",
    username: "manager",
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openLink(context, RESERVATION_IDS.tonightPending);
      await page.getByTestId("receipt").waitFor();
      await captureScreenshot("reservation-admin-pending");
      await pressButton(page, t("reservation.actions.decline"));
      await captureScreenshot("reservation-admin-decline");
      await closeSheet(context);
      await pressButton(page, t("reservation.actions.changeArrivalTime"));
      await captureScreenshot("reservation-admin-time");
      await closeSheet(context);
      await pressButton(page, t("reservation.actions.confirm"));
      await page
        .getByRole("button", { name: t("reservation.actions.checkIn"), exact: true })
        .waitFor();
      await captureScreenshot("reservation-admin-confirmed");
      await pressButton(page, t("ui.back"));
      await openLink(context, RESERVATION_IDS.tonightSeated);
      await page
        .getByRole("button", { name: t("reservation.actions.editBill"), exact: true })
        .waitFor();
      await captureScreenshot("reservation-admin-seated");
    },
  },
];
