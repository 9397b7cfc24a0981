import { addReservation } from "../../dev/seed/seedHelpers.js";
import { getNightDate, getNightTime } from "../../dev/seed/seedTimes.js";
import {
  database,
  findDocuments,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  readDocument,
  signIn,
  updateSettings,
  waitUntil,
} from "./support";
import {
  fillWizard,
  getHeading,
  getQrCode,
  getTable,
  NIGHT_OFFSET,
  openConfirmStep,
  openDateStep,
  openGuestsStep,
  openMapNight,
  pickNight,
  pressContinue,
} from "./support/wizard";

const openHome = async (username, options) => {
  const { page } = await openApp(options);
  await signIn(page, username);
  return page;
};

const findNightReservations = (filters) =>
  findDocuments("reservations", {
    businessDate: getNightDate(Date.now(), NIGHT_OFFSET),
    ...filters,
  });

test("tapping T12 on the map opens the wizard with Main and T12 preselected", async () => {
  const page = await openHome("anna");
  await openMapNight(page);
  await getTable(page, "T12").click();

  await expect(getHeading(page, "When are you coming?")).toBeVisible();
  await expect(page.getByText("Main · T12 · from 250 ₼")).toBeVisible();
  await pressContinue(page);
  await expect(page.getByRole("tab", { name: "Main", selected: true })).toBeVisible();
  await expect(getTable(page, "T12").and(page.locator("[aria-selected=true]"))).toBeVisible();
});

test("six taps lead from the map to the entry QR code", async () => {
  const page = await openHome("anna");
  await openMapNight(page);

  await getTable(page, "T12").click();
  await pressContinue(page);
  await pressContinue(page);
  await pressContinue(page);
  await pressContinue(page);
  await getButton(page, "Reserve T12").click();

  await expect(getQrCode(page)).toBeVisible();
  expect(await findDocuments("reservations", { userId: "anna" })).toMatchObject([
    { tableId: "T12", guests: 2, status: "confirmed" },
  ]);
});

test("three taps book the last table, party and order again on a chosen night", async () => {
  const { tableId, guests, orderLines } = await readDocument("reservations/ilqar-paid");
  const page = await openHome("ilqar");

  await page.getByRole("button", { name: /^Book again/ }).click();
  await pickNight(page);
  await getButton(page, `Reserve ${tableId}`).click();

  await expect(getQrCode(page)).toBeVisible();
  expect(await findNightReservations({ userId: "ilqar" })).toMatchObject([
    { tableId, guests, orderLines: orderLines.map(({ menuItemId, qty }) => ({ menuItemId, qty })) },
  ]);
});

test("a guest cannot pick 05:00", async () => {
  const page = await openHome("anna");
  await openDateStep(page);
  await getButton(page, "05:00, closed").click();

  await expect(getVisibleText(page, "The club is closed at 05:00.")).toBeVisible();
  await expect(getVisibleText(page, /^\w{3} \d+ \w{3} · 23:00$/)).toBeVisible();
});

test("an admin books 05:00", async () => {
  const page = await openHome("door");
  await openDateStep(page);
  await getButton(page, "05:00").click();
  await openGuestsStep(page);
  await openConfirmStep(page);
  await getButton(page, "Reserve T12").click();

  await expect(getVisibleText(page, "The table is yours")).toBeVisible();
  expect(await findNightReservations()).toMatchObject([
    { userId: "door", startAt: getNightTime(Date.now(), NIGHT_OFFSET, "05:00") },
  ]);
});

test("two items at 50 AZN total 110 with the service charge", async () => {
  const page = await openHome("anna");
  await fillWizard(page);

  await expect(page.getByTestId("receipt")).toContainText(
    /Subtotal\s*100\.00\s*Service 10%\s*10\.00\s*TOTAL\s*110\.00\s₼/,
  );
});

test("a cancelled service charge is struck through and the total is 100", async () => {
  const page = await openHome("manager");
  await fillWizard(page);
  await page.getByRole("switch", { name: "Cancel the service charge" }).click();

  const receipt = page.getByTestId("receipt");
  await expect(receipt).toContainText(/TOTAL\s*100\.00\s₼/);
  const decoration = await receipt
    .getByText("10.00", { exact: true })
    .evaluate((element) => globalThis.getComputedStyle(element).textDecorationLine);
  expect(decoration).toBe("line-through");
});

test("a conflict shows the server's text on the table step and keeps the order", async () => {
  const page = await openHome("anna");
  await fillWizard(page);
  await expect(page.getByText(/T12 is held for you/)).toBeVisible();
  const startAt = getNightTime(Date.now(), NIGHT_OFFSET, "23:00");
  await addReservation({ database }, { userId: "nigar", tableId: "T12", startAt });
  await getButton(page, "Reserve T12").click();

  await expect(getHeading(page, "Pick your table")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText(
    "Table T12 is already booked for that night. Please choose another table.",
  );
  await page.getByRole("button", { name: /^Switch to T11/ }).click();
  await pressContinue(page);
  await getButton(page, "Reserve T11").click();
  await expect(getQrCode(page)).toBeVisible();
  expect(await findNightReservations({ userId: "anna" })).toMatchObject([
    { tableId: "T11", total: 11000 },
  ]);
});

test("with booking switched off Reserve shows the blocking notice and no step", async () => {
  await updateSettings({ mobileReservationEnabled: false });
  const page = await openHome("anna");
  await getButton(page, "Reserve").click();

  await expect(getHeading(page, "Booking is paused")).toBeVisible();
  await expect(page.getByText("When are you coming?")).toHaveCount(0);
  await getButton(page, "Not now").click();
  await expect(getButton(page, "Reserve")).toBeVisible();
});

test("a phone on Moscow time books 00:30 Baku time and shows it as 00:30", async () => {
  const page = await openHome("anna", { timezoneId: "Europe/Moscow" });
  await openDateStep(page);
  await getButton(page, "00:30").click();
  await openGuestsStep(page);
  await openConfirmStep(page);
  await getButton(page, "Reserve T12").click();

  await expect(getQrCode(page)).toBeVisible();
  await expect(page.getByTestId("receipt")).toContainText("00:30");
  const [{ startAt, businessDate }] = await findNightReservations({ userId: "anna" });
  expect(new Date(startAt).toISOString()).toBe(`${businessDate}T20:30:00.000Z`);
});

test("another guest sees a held table until its holder leaves the wizard", async () => {
  const [holder, observer] = await Promise.all([openHome("anna"), openHome("ilqar")]);
  await openDateStep(observer);
  await pressContinue(observer);

  await openDateStep(holder);
  await openGuestsStep(holder);
  await expect(observer.getByRole("button", { name: /^T12, held,/ })).toBeVisible();
  await getButton(holder, "Back").click();
  await expect(holder.getByRole("button", { name: /^T12, held for you,/ })).toBeVisible();

  await getButton(holder, "Back").click();
  await getButton(holder, "Close").click();
  await expect(observer.getByRole("button", { name: /^T12, free,/ })).toBeVisible();
});

test("an admin books for a member found by card", async () => {
  const page = await openHome("door");
  await openDateStep(page);
  await openGuestsStep(page);
  await getTab(page, "Member").click();
  await page.getByLabel("Member’s card number").fill("9940 1200 6312 7408");
  await openConfirmStep(page);
  await expect(page.getByTestId("receipt")).toContainText("İlqar Qasımov");
  await getButton(page, "Reserve T12").click();

  await waitUntil(async () => (await findNightReservations()).length > 0);
  expect(await findNightReservations()).toMatchObject([
    { userId: "ilqar", memberCardId: "ilqar-blue", createdBy: "door" },
  ]);
});
