import { openClubTool, waitForSheetToClose } from "../../dev/automation/adminNavigation.mjs";
import {
  callFunctionAs,
  findDocuments,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  readDocument,
  signIn,
} from "./support";
import { openAdminSectionApp } from "./support/adminArea";

const openClub = async (username) => (await openAdminSectionApp("club", username)).page;

test("the booking switch blocks and reopens a guest's wizard", async () => {
  const { page: guestPage } = await openApp();
  await signIn(guestPage, "leyla");
  const page = await openClub();
  const bookingSwitch = page.getByRole("switch", { name: "Booking in the app" });
  await bookingSwitch.click();
  await getButton(page, "Switch off").click();
  await waitForSheetToClose(page);
  await getButton(guestPage, "Reserve").click();
  await expect(getVisibleText(guestPage, "Booking is paused")).toBeVisible();

  await bookingSwitch.click();
  await expect(getVisibleText(guestPage, "Booking is paused")).toBeHidden();
});

test("an announcement reaches a guest in their language", async () => {
  const { page: guestPage } = await openApp({ language: "ru" });
  await signIn(guestPage, "leyla");
  const page = await openClub();
  await openClubTool({ page }, "Announcement");
  for (const [languageName, title] of [
    ["English", "Sunrise Set"],
    ["Русский", "Сет на рассвете"],
  ]) {
    await getTab(page, languageName).click();
    await page.getByLabel("Title").fill(title);
    await page.getByLabel("Text").fill("03:00");
  }
  await getButton(page, "Review and send").click();
  await getButton(page, "Send now").click();
  await expect(getVisibleText(guestPage, "Сет на рассвете")).toBeVisible();
});

test("a settings edit is stored and audited as that one field", async () => {
  const page = await openClub();
  await openClubTool({ page }, "Settings");
  await page.getByLabel("Service charge, %").fill("12,5");
  await getButton(page, "Save").click();
  await getVisibleText(page, "Settings saved").waitFor();
  expect((await readDocument("settings/reservation")).serviceChargePct).toBe(12.5);
  expect(await findDocuments("auditEvents", { action: "updateReservationSettings" })).toMatchObject(
    [{ changedFields: ["serviceChargePct"] }],
  );
});

test("a new menu item is stored with its category's translations", async () => {
  const page = await openClub();
  await openClubTool({ page }, "Menu");
  await getButton(page, "New item").click();
  await page.getByLabel("Name: English").fill("Cava");
  await page.getByLabel("Price").fill("70");
  await getButton(page, "Save").click();
  await getVisibleText(page, "Item saved").waitFor();
  expect(await findDocuments("menuItems", { name: "Cava" })).toMatchObject([
    { price: 7000, category: "Sparkling", translations: { ru: { category: "Игристое" } } },
  ]);
});

test("a restricted admin has only the menu's toggles and the summary", async () => {
  const page = await openClub("door");
  await expect(page.getByText("Managers only")).toHaveCount(3);
  await expect(page.getByRole("switch")).toBeHidden();
  await openClubTool({ page }, "Menu");
  await page.getByRole("switch", { name: "Available: Prosecco" }).click();
  await expect(getVisibleText(page, /Sold out · 90/)).toBeVisible();
  await expect(getButton(page, "New item")).toBeHidden();
});

test("the summary adds up the night's money and names who moved it", async () => {
  const memberCardId = "ilqar-blue";
  await callFunctionAs("manager", "topUpCard", {
    clientRequestId: "top-up",
    memberCardId,
    amount: 20000,
  });
  const { transactionId } = await callFunctionAs("door", "chargeCard", {
    clientRequestId: "charge",
    memberCardId,
    amount: 6500,
  });
  await callFunctionAs("manager", "refundTransaction", {
    clientRequestId: "refund",
    transactionId,
    amount: 1500,
  });
  const page = await openClub();
  await openClubTool({ page }, "Night summary");
  // The seed's one completed bill took 100.00 by card and 22.10 at the till.
  for (const label of [
    /^Takings: 172\.10/,
    /^Bar charges: 65\.00/,
    /^Refunds: −15\.00/,
    /^Top-ups: 200\.00/,
    /^Guests: 21$/,
  ]) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
  await page.getByText("Bills by card").hover();
  await page.mouse.wheel(0, 700);
  await expect(
    getVisibleText(page, /Payment refunded.*7408 · 15\.00.*Səbinə Rəhimova/),
  ).toBeVisible();
});
