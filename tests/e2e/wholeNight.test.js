import { getNightTime } from "../../dev/seed/seedTimes";
import {
  callFunctionAs,
  findDocuments,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  openClubAllDay,
  signIn,
  updateSettings,
} from "./support";
import { findParty, openNightList, scanCode } from "./support/adminArea";
import { getHeading, getQrCode, openConfirmStep, openGuestsStep } from "./support/wizard";

const GUEST_NAME = "Rəşad Hüseynov";
const GUEST_PHONE = "050 765 43 21";
const LAST_SLOT = "11:30";
const TEST_TIMEOUT_MS = 300000;

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });
const getSheet = (page) => page.getByRole("dialog");
const getReceipt = (page) => page.getByTestId("receipt").filter({ visible: true });

const submitSheet = async (page, buttonName) => {
  await getSheet(page).getByRole("button", { name: buttonName }).click();
  await getSheet(page).waitFor({ state: "hidden" });
};

/** From the night list, creates the member. Resolves with the temporary password. */
const createMember = async (page) => {
  await getButton(page, "Members").click();
  await getButton(page, "New member").click();
  await getField(page, "Full name").fill(GUEST_NAME);
  await getField(page, "Phone").fill(GUEST_PHONE);
  await getButton(page, "Create member").click();
  const temporaryPassword = await page.getByTestId("temporary-password").innerText();
  await getButton(page, "Open member").click();
  return temporaryPassword;
};

const issueCard = async (page, topUpText) => {
  await getButton(page, "New card").click();
  await submitSheet(page, "Issue card");
  await getButton(page, "Top up").click();
  await getField(page, "Amount").fill(topUpText);
  await submitSheet(page, /^Add/);
};

const signInFirstTime = async (page, temporaryPassword) => {
  await signIn(page, GUEST_PHONE, { password: temporaryPassword });
  await getField(page, "New password").fill("my-own-password");
  await getField(page, "Repeat the new password").fill("my-own-password");
  await getButton(page, "Save password").click();
};

const getLastSlotTime = () => getNightTime(Date.now(), 0, LAST_SLOT);

/** From Home, ends on the receipt. */
const bookInWizard = async (page) => {
  await getButton(page, "Reserve").click();
  await page.getByRole("button", { name: /, Tonight/ }).click();
  await getButton(page, LAST_SLOT).click();
  await openGuestsStep(page);
  await openConfirmStep(page);
  await page.getByRole("button", { name: /^(Reserve|Request) T12$/ }).click();
};

/** Makes the same booking as bookInWizard, with the manager as the caller. */
const bookAsManager = async (page) => {
  const [{ id: userId }] = await findDocuments("users", { displayName: GUEST_NAME });
  const [{ id: memberCardId }] = await findDocuments("memberCards", { userId });
  await callFunctionAs("manager", "createReservation", {
    clientRequestId: "last-slot",
    memberCardId,
    tableId: "T12",
    startAt: new Date(getLastSlotTime()).toISOString(),
    guests: 2,
    orderLines: [{ menuItemId: "fruit-platter", qty: 2 }],
  });
  await page.getByRole("button", { name: /T12/ }).click();
};

/** Once the business date's last slot has begun, only an admin can book it. */
const bookTonight = (page) =>
  Date.now() + TEST_TIMEOUT_MS < getLastSlotTime() ? bookInWizard(page) : bookAsManager(page);

const orderProsecco = async (page) => {
  await getTab(page, "Menu").click();
  await getButton(page, "Increase: Prosecco").click();
  await getButton(page, "Add to bill").click();
};

const payBill = async (page, cardAmountText) => {
  await getButton(page, "Complete bill").click();
  await getField(page, "From the card").fill(cardAmountText);
  await getButton(page, "Continue").click();
  await getButton(page, "Confirm payment").click();
};

test(
  "a new member's night runs from the first top-up to the paid bill",
  async () => {
    await openClubAllDay();
    await updateSettings({ autoConfirm: false });
    const [adminApp, { page: guestPage }] = await Promise.all([openApp(), openApp()]);
    const { page: adminPage } = adminApp;
    await signIn(adminPage, "manager");
    await openNightList(adminPage);

    const temporaryPassword = await createMember(adminPage);
    await issueCard(adminPage, "500");
    await signInFirstTime(guestPage, temporaryPassword);
    await expect(guestPage.getByRole("button", { name: /balance 500\.00/ })).toBeVisible();

    await bookTonight(guestPage);
    await expect(getVisibleText(guestPage, /^Pending$/)).toBeVisible();
    const [reservation] = await findDocuments("reservations", { guestName: GUEST_NAME });

    await adminApp.relaunch();
    await openNightList(adminPage);
    const partyCard = await findParty(adminPage, reservation);
    await getButton(partyCard, "Confirm").click();
    await expect(getQrCode(guestPage)).toBeVisible();

    await getButton(adminPage, "Scan").click();
    await scanCode(adminPage, reservation.qrToken);
    await expect(getHeading(adminPage, "Welcome in")).toBeVisible();
    await getButton(adminPage, "Close").click();

    await getButton(partyCard, "Open bill").click();
    await orderProsecco(adminPage);
    await expect(getReceipt(guestPage)).toContainText("209.00");
    await expect(guestPage.getByTestId("barcode")).toBeHidden();

    await payBill(adminPage, "150,50");
    await expect(adminPage.getByText(/^Paid at \d\d:\d\d$/)).toBeVisible();
    await expect(guestPage.getByTestId("barcode")).toBeVisible();
    await expect(getReceipt(guestPage)).toContainText("58.50");

    await guestPage.getByRole("button", { name: /^(Back|Close)$/ }).click();
    await expect(guestPage.getByRole("button", { name: /balance 349\.50/ })).toBeVisible();
    await getButton(guestPage, "History").click();
    await expect(guestPage.getByLabel(/^Table T12, −150\.50/)).toBeVisible();
    await expect(guestPage.getByLabel(/^Top-up at the desk, \+500\.00/)).toBeVisible();
  },
  TEST_TIMEOUT_MS,
);
