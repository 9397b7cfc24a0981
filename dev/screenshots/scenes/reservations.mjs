import { addReservation } from "../../seed/seedHelpers.js";
import { RESERVATION_IDS } from "../../seed/seedIds.js";
import { getNightTime } from "../../seed/seedTimes.js";

const UPCOMING_PATH = `reservations/${RESERVATION_IDS.leylaUpcoming}`;

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

const openList = ({ page, t }) =>
  page.getByRole("tab", { name: t("common.tabs.reservations") }).click();

const openCard = async (page, name) => {
  await page.getByTestId("reservation-list").getByRole("button", { name }).first().click();
  await page.getByTestId("receipt").waitFor();
};

const closeSheet = async ({ page, t }) => {
  await pressButton(page, t("ui.close"));
  await page.getByRole("dialog").waitFor({ state: "hidden" });
};

const waitForStatus = ({ page, t }, status) =>
  page
    .getByText(t(`reservation.status.${status}`), { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();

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
      const { page, app, t, capture, database } = context;
      await openList(context);
      await capture("reservations-active");
      await openCard(page, /T4/);
      await capture("reservation-confirmed");
      await page.getByText(t("common.callClub")).scrollIntoViewIfNeeded();
      await capture("reservation-notes");

      for (const action of ["updateGuestCount", "changeArrivalTime", "cancel"]) {
        await pressButton(page, t(`reservation.actions.${action}`));
        await capture(`reservation-sheet-${action}`);
        await closeSheet(context);
      }

      await page.getByTestId("entry-qr").click();
      await capture("entry-code");
      await database.doc(UPCOMING_PATH).update({ status: "cancelled", cancelledBy: "club" });
      await page.getByText(t("reservation.entry.noCodeTitle.cancelled")).waitFor();
      await capture("entry-code-cancelled");
      await database.doc(UPCOMING_PATH).update({ status: "confirmed", startAt: new Date() });
      await pressButton(page, t("ui.close"));
      await pressButton(page, t("reservation.actions.cancel"));
      await capture("reservation-sheet-deadline");
      await closeSheet(context);

      await database.doc(UPCOMING_PATH).update({ status: "seated" });
      await waitForStatus(context, "seated");
      await capture("reservation-seated");
      await pressButton(page, t("ui.back"));
      await openCard(page, /S5/);
      await capture("reservation-pending");
      await pressButton(page, t("ui.back"));
      await app.goOffline();
      await capture("reservations-offline");
      await openCard(page, /T4/);
      await capture("reservation-offline");
    },
  },
  {
    name: "past",
    username: "leyla",
    run: async (context) => {
      const { page, t, capture } = context;
      await openList(context);
      await page.getByRole("tab", { name: t("reservation.list.tabs.past") }).click();
      await capture("reservations-past");
      const cardNames = {
        paid: /T10/,
        discounted: /V1/,
        cancelled: t("reservation.status.cancelled"),
        "no-show": t("reservation.status.noShow"),
      };
      for (const [name, cardName] of Object.entries(cardNames)) {
        await openCard(page, cardName);
        await capture(`reservation-${name}`);
        await pressButton(page, t("ui.back"));
      }
    },
  },
  {
    name: "pre-order",
    username: "leyla",
    run: async (context) => {
      const { page, t, capture, database } = context;
      await openList(context);
      await openCard(page, /T4/);
      await pressButton(page, t("reservation.actions.updatePreOrder"));
      await capture("pre-order");
      await page
        .getByRole("button", { name: t("ui.increase", { label: "" }) })
        .nth(1)
        .click();
      await pressButton(page, t("reservation.preOrder.review"));
      await capture("pre-order-review");
      await closeSheet(context);
      await database.doc("menuItems/cremant-rose").update({ available: false });
      await page.getByText(t("reservation.preOrder.soldOut")).waitFor();
      await capture("pre-order-sold-out");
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
      const { page, t, capture } = context;
      await openList(context);
      await page.getByRole("tab", { name: t("reservation.list.tabs.past") }).click();
      await openCard(page, /T12/);
      await capture("reservation-long-top");
      await page.getByText(t("receipt.notFiscal")).scrollIntoViewIfNeeded();
      await capture("reservation-long-bottom");
    },
  },
  {
    name: "empty",
    username: "anna",
    run: async (context) => {
      const { page, app, t, capture } = context;
      await openList(context);
      await capture("reservations-empty");
      await page.getByRole("tab", { name: t("reservation.list.tabs.past") }).click();
      await app.goOffline();
      await capture("reservations-empty-offline");
    },
  },
  {
    name: "admin",
    username: "manager",
    prepare: (backend) =>
      addReservation(backend, { id: "admin-own", userId: "manager", status: "pending" }),
    run: async (context) => {
      const { page, t, capture, database } = context;
      await openList(context);
      await openCard(page, /T12/);
      await database.doc("reservations/admin-own").update({
        userId: "aysel",
        guestName: "Aysel Quliyeva",
        note: "Birthday, cake at midnight",
      });
      await page.getByText(/Birthday/).waitFor();
      await capture("reservation-admin-pending");
      await pressButton(page, t("reservation.actions.decline"));
      await capture("reservation-admin-decline");
      await closeSheet(context);
      await pressButton(page, t("reservation.actions.changeArrivalTime"));
      await capture("reservation-admin-time");
      await closeSheet(context);
      for (const status of ["confirmed", "seated"]) {
        await database.doc("reservations/admin-own").update({ status });
        await waitForStatus(context, status);
        await capture(`reservation-admin-${status}`);
      }
    },
  },
];
