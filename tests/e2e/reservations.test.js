import jsQR from "jsqr";
import { PNG } from "pngjs";
import { addReservation } from "../../dev/seed/seedHelpers.js";
import { RESERVATION_IDS } from "../../dev/seed/seedIds.js";
import { getNightTime } from "../../dev/seed/seedTimes.js";
import {
  callFunctionAs,
  database,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  readDocument,
  signIn,
} from "./support";

const UPCOMING_ID = RESERVATION_IDS.leylaUpcoming;

const readUpcomingReservation = () => readDocument(`reservations/${UPCOMING_ID}`);

const getCard = (page, tableLabel) =>
  page.getByTestId("reservation-list").getByRole("button", { name: `· ${tableLabel} ·` });

const openList = async (username) => {
  const app = await openApp();
  await signIn(app.page, username);
  await getTab(app.page, "Reservations").click();
  return app;
};

/** Opens Leyla's confirmed reservation of T4, three nights ahead. */
const openUpcomingReservation = async () => {
  const app = await openList("leyla");
  await getCard(app.page, "T4").click();
  await app.page.getByTestId("entry-qr").waitFor();
  return app;
};

const decodeScreenshot = async (page) => {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: "dontInvert" })
    ?.data;
};

test("the barcode appears only after the bill is completed", async () => {
  const { id: reservationId, total } = await addReservation(
    { database },
    { userId: "anna", items: { prosecco: 3 }, startAt: Date.now() },
  );
  const { page } = await openList("anna");
  await getCard(page, "T12").click();
  await expect(page.getByTestId("entry-qr")).toBeVisible();
  await expect(page.getByTestId("barcode")).toBeHidden();

  await callFunctionAs("door", "checkInReservation", {
    clientRequestId: "check-in-1",
    reservationId,
  });
  await callFunctionAs("door", "completeBill", {
    clientRequestId: "complete-bill-1",
    reservationId,
    expectedTotal: total,
  });

  await expect(page.getByTestId("barcode")).toBeVisible();
  await expect(page.getByTestId("entry-qr")).toBeHidden();
});

test("a reservation made on another device appears without a refresh", async () => {
  const { page } = await openList("anna");
  await expect(getVisibleText(page, "No plans yet")).toBeVisible();

  await callFunctionAs("anna", "createReservation", {
    clientRequestId: "other-device-1",
    tableId: "T12",
    startAt: new Date(getNightTime(Date.now(), 2, "23:00")),
    guests: 2,
    orderLines: [],
  });

  await expect(getCard(page, "T12")).toBeVisible();
});

test("a screenshot of the detail screen decodes to the qrToken", async () => {
  const { page } = await openUpcomingReservation();
  expect(await decodeScreenshot(page)).toBe((await readUpcomingReservation()).qrToken);
});

test("the full-screen code is withdrawn when the club cancels", async () => {
  const { page } = await openList("leyla");
  await page
    .getByTestId("reservation-list")
    .getByRole("button", { name: "Show entry code" })
    .click();
  await expect(page.getByTestId("entry-qr")).toBeVisible();

  await callFunctionAs("manager", "cancelReservation", { reservationId: UPCOMING_ID });

  await expect(page.getByText("This code no longer works")).toBeVisible();
  await expect(page.getByTestId("entry-qr")).toBeHidden();
});

test("a guest cancels a reservation", async () => {
  const { page } = await openUpcomingReservation();
  await getButton(page, "Cancel reservation").click();
  await getButton(page, "Yes, cancel it").click();

  await expect(page.getByTestId("receipt")).toContainText("You cancelled");
  expect(await readUpcomingReservation()).toMatchObject({ status: "cancelled" });
});

test("a guest edits the party size", async () => {
  const { page } = await openUpcomingReservation();
  await getButton(page, "Edit guests").click();
  await getButton(page, "Decrease: Guests").click();
  await getButton(page, "Save").click();

  await expect(page.getByTestId("receipt")).toContainText("3 guests");
});

test("a guest changes the arrival time and keeps the table", async () => {
  const { page } = await openUpcomingReservation();
  await getButton(page, "Change time").click();
  await getButton(page, "00:30").click();
  await getButton(page, "Change to 00:30").click();

  await expect(page.getByTestId("receipt")).toContainText("00:30");
  expect(await readUpcomingReservation()).toMatchObject({ tableId: "T4", status: "confirmed" });
});

test("a guest changes the pre-order and keeps the table", async () => {
  const { page } = await openUpcomingReservation();
  await getButton(page, "Change pre-order").click();
  await getButton(page, "Increase: Prosecco").click();
  await getButton(page, "Review").click();
  await page.getByRole("button", { name: /^Save · 352\.00/ }).click();

  await expect(getButton(page, "Change pre-order")).toBeVisible();
  await expect(page.getByTestId("receipt")).toContainText("352.00");
  expect(await readUpcomingReservation()).toMatchObject({ tableId: "T4", total: 35200 });
});

test("a link to someone else's reservation shows that it is not found", async () => {
  const app = await openList("anna");
  await app.evaluateFakes(({ notifier }, url) => {
    notifier.setPermission("granted");
    return notifier.show({ id: "link", title: "Link", body: url, url });
  }, `khazri://reservations/${UPCOMING_ID}`);
  await app.page.getByTestId("notification-banner").click();

  await expect(app.page.getByText("Reservation not found")).toBeVisible();
});
