import {
  closeSheet,
  openAdminArea,
  pressButton,
  pressTab,
  waitForHeading,
} from "../../automation/adminNavigation.mjs";
import { addReservation } from "../../seed/seedHelpers.js";

export default [
  {
    name: "payment",
    username: "manager",
    prepare: ({ openClubAllDay }) => openClubAllDay(),
    run: async (context) => {
      const { page, t, captureScreenshot } = context;
      await openAdminArea(context);
      await page.getByRole("searchbox").fill("murad");
      await pressButton(page, t("night.openBill"));
      await page.getByRole("button", { name: t("bill.complete") }).waitFor();
      await captureScreenshot("bill-open");
      await pressButton(page, t("bill.complete"));
      await captureScreenshot("bill-payment-shortfall");
      await closeSheet(context);
      await page.getByRole("button", { name: t("receipt.discount") }).click();
      await pressButton(page, "10%");
      await captureScreenshot("bill-discount");
      await closeSheet(context);
      await page.getByText(t("receipt.total"), { exact: true }).scrollIntoViewIfNeeded();
      await captureScreenshot("bill-totals");
      await page.getByRole("button", { name: t("bill.customLine.title") }).click();
      await captureScreenshot("bill-amount");
      await closeSheet(context);
      await pressTab(page, t("bill.menu"));
      await page
        .getByRole("button", { name: t("ui.increase", { label: "" }) })
        .first()
        .click();
      await captureScreenshot("bill-menu");
      await pressButton(page, t("bill.addToBill"));
      await pressButton(page, t("bill.complete"));
      await page.getByLabel(t("bill.payment.cardAmount"), { exact: true }).fill("120,50");
      await captureScreenshot("bill-payment");
      await pressButton(page, t("common.continue"));
      await page
        .getByRole("button", { name: t("bill.payment.confirm"), disabled: false })
        .waitFor();
      await captureScreenshot("bill-review");
      await pressButton(page, t("bill.payment.confirm"));
      await page.getByText(t("bill.paid.message")).waitFor();
      await captureScreenshot("bill-paid");
    },
  },
  {
    name: "empty",
    username: "door",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      await addReservation(backend, { userId: "anna" });
    },
    run: async (context) => {
      const { page, app, t, captureScreenshot } = context;
      await openAdminArea(context);
      await page.getByRole("searchbox").fill("Анна");
      await pressButton(page, t("door.checkIn"));
      await pressButton(page, t("door.undo"));
      await waitForHeading(page, t("door.titles.undone"));
      await captureScreenshot("door-undone");
      await pressButton(page, t("door.checkIn"));
      await pressButton(page, t("night.openBill"));
      await waitForHeading(page, t("bill.empty.title"));
      await captureScreenshot("bill-empty");
      await app.goOffline();
      await page.getByRole("button", { name: t("common.retry") }).waitFor();
      await captureScreenshot("bill-offline");
    },
  },
];
