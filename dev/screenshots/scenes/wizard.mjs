import { pressButton } from "../../automation/adminNavigation.mjs";
import { reserveTables } from "../../automation/reserveTables.mjs";
import { addReservation } from "../../seed/seedHelpers.js";
import { getNightDate, getNightTime } from "../../seed/seedTimes.js";

const createControls = ({ page, t }) => {
  const press = (name) => pressButton(page, name);
  const pressMatching = (pattern) => page.getByRole("button", { name: pattern }).first().click();
  return {
    press,
    pressMatching,
    openWizard: () => press(t("home.reserve")),
    pressContinue: () => press(t("wizard.continue")),
    pickTable: (label) => pressMatching(new RegExp(`^${label},`)),
    pickNight: (nightOffset) => {
      const day = Number(getNightDate(Date.now(), nightOffset).slice(-2));
      return pressMatching(new RegExp(`^\\S+ ${day} [^\\s,]+(,[^·]*)?$`));
    },
    increase: (label) => press(t("ui.increase", { label })),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
};

const takeTable = (backend, tableId, nightOffset) =>
  addReservation(backend, {
    userId: "nigar",
    tableId,
    startAt: getNightTime(Date.now(), nightOffset, "23:00"),
  });

export default [
  {
    name: "guest",
    username: "leyla",
    run: async (context) => {
      const { page, app, t, captureScreenshot, database } = context;
      const controls = createControls(context);
      await controls.openWizard();
      await controls.pickNight(2);
      await captureScreenshot("wizard-date");
      await controls.pressContinue();
      await controls.pickTable("T12");
      await captureScreenshot("wizard-table");
      await controls.pressContinue();
      await controls.waitForText(/· \d:\d\d$/);
      await captureScreenshot("wizard-guests");
      for (let count = 2; count < 7; count += 1) {
        await controls.increase(t("reservation.party.label"));
      }
      await captureScreenshot("wizard-party-too-large");
      await controls.press(t("ui.decrease", { label: t("reservation.party.label") }));
      await controls.pressContinue();
      const addFirstItem = () => controls.pressMatching(t("ui.increase", { label: "" }));
      await addFirstItem();
      await addFirstItem();
      await captureScreenshot("wizard-menu");
      await controls.pressContinue();
      await captureScreenshot("wizard-confirm");

      await takeTable({ database }, "T12", 2);
      await controls.press(t("wizard.submit.label", { table: "T12" }));
      await controls.waitForText(t("wizard.table.title"));
      await captureScreenshot("wizard-conflict");
      await page
        .getByRole("button", { name: /^.+: .+₼$/ })
        .first()
        .click();
      await app.goOffline();
      await captureScreenshot("wizard-offline");
      await app.goOnline();
      await controls.pressContinue();
      app.dropNextResponse("createReservation");
      await page.getByRole("button").last().click();
      await controls.waitForText(t("wizard.submit.unresolvedTitle"));
      await captureScreenshot("wizard-unresolved");
      await controls.press(t("ui.close"));
      await captureScreenshot("wizard-leave");
      await controls.press(t("wizard.leave.confirm"));
      await controls.waitForText(t("wizard.recovery.booked"));
      await captureScreenshot("wizard-recovered");
    },
  },
  {
    name: "unavailable-nights",
    username: "anna",
    prepare: async (backend) => {
      const now = Date.now();
      await reserveTables(backend, getNightDate(now, 1), 4);
      await reserveTables(backend, getNightDate(now, 2));
      await backend.updateSettings({ closedDates: [getNightDate(now, 3)] });
    },
    run: async (context) => {
      const { t, captureScreenshot, updateSettings } = context;
      const controls = createControls(context);
      await controls.waitForText(t("home.invitationTitle"));
      await controls.openWizard();
      await controls.pickNight(2);
      await captureScreenshot("wizard-night-full");
      await controls.press(t("wizard.date.calendar"));
      await captureScreenshot("wizard-calendar");
      await updateSettings({ mobileReservationEnabled: false });
      await controls.waitForText(t("wizard.blocked.title"));
      await captureScreenshot("wizard-blocked");
    },
  },
  {
    name: "book-again",
    username: "ilqar",
    run: async (context) => {
      const { t, captureScreenshot, database, readDocument } = context;
      const controls = createControls(context);
      const { tableId, orderLines } = await readDocument("reservations/ilqar-paid");
      await controls.pressMatching(t("home.bookAgain"));
      await controls.waitForText(t("wizard.rebook.title"));
      await captureScreenshot("wizard-rebook");
      await database.doc(`menuItems/${orderLines[0].menuItemId}`).update({ price: 19900 });
      await database.doc(`tables/${tableId}`).update({ minSpend: 35000 });
      await controls.waitForText(t("wizard.rebook.changesTitle"));
      await captureScreenshot("wizard-rebook-changes");
      await takeTable({ database }, tableId, 8);
      await controls.pickNight(8);
      await controls.waitForText(t("wizard.rebook.otherTable"));
      await captureScreenshot("wizard-rebook-taken");
    },
  },
  {
    name: "manager",
    username: "manager",
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      const controls = createControls(context);
      await controls.openWizard();
      await controls.pickNight(2);
      await controls.press("05:00");
      await captureScreenshot("wizard-admin-date");
      await controls.pressContinue();
      await controls.pickTable("T13");
      await controls.pressContinue();
      await page.getByRole("tab", { name: t("wizard.party.kinds.nonMember") }).click();
      await controls.pressContinue();
      await captureScreenshot("wizard-admin-non-member");
      await page.getByRole("tab", { name: t("wizard.party.kinds.member"), exact: true }).click();
      await captureScreenshot("wizard-admin-lookup");
      await page.getByLabel(t("wizard.party.cardNumber")).fill("9940 1200 7733 4821");
      await controls.waitForText("Leyla Məmmədova");
      await captureScreenshot("wizard-admin-member");
      await controls.pressContinue();
      await controls.pressMatching(t("ui.increase", { label: "" }));
      await controls.pressContinue();
      await page.getByRole("switch", { name: t("wizard.bill.cancelService") }).click();
      await controls.pressMatching(t("wizard.bill.discount"));
      await page.getByLabel(t("bill.amount")).fill("12,50");
      await captureScreenshot("wizard-admin-discount");
      await controls.press(t("wizard.bill.apply"));
      await captureScreenshot("wizard-admin-confirm");
    },
  },
];
