import { formatClockTime } from "@khazri/domain/businessDate";
import { addReservation } from "../../dev/seed/seedHelpers";
import { RESERVATION_IDS } from "../../dev/seed/seedIds";
import {
  callFunctionAs,
  database,
  getButton,
  getVisibleText,
  openClubAllDay,
  readDocument,
} from "./support";
import { findParty, openDoorHostApp, scanCode, typeCode } from "./support/adminArea";
import { getHeading } from "./support/wizard";

const readReservation = (id) => readDocument(`reservations/${id}`);
const addGuestReservation = (fields) => addReservation({ database }, { userId: "anna", ...fields });

const openDoor = async () => {
  const app = await openDoorHostApp();
  await getButton(app.page, "Scan").click();
  return { app, page: app.page };
};

beforeEach(() => openClubAllDay());

test("a scanned QR code seats the party and names its table", async () => {
  const { id, qrToken } = await addGuestReservation();
  const { page } = await openDoor();

  await scanCode(page, qrToken);

  await expect(getHeading(page, "Welcome in")).toBeVisible();
  await expect(page.getByLabel("Main: T12")).toBeVisible();
  expect((await readReservation(id)).status).toBe("seated");
});

test("a second scan says since when the party is in", async () => {
  const { id, qrToken } = await addGuestReservation();
  await callFunctionAs("manager", "checkInReservation", {
    clientRequestId: "other-door",
    scannedCode: qrToken,
  });
  const { checkedInAt } = await readReservation(id);
  const { page } = await openDoor();

  await scanCode(page, qrToken);

  await expect(getHeading(page, "Already in")).toBeVisible();
  await expect(page.getByText(`Since ${formatClockTime(checkedInAt)}`)).toBeVisible();
});

test("a QR code saved before a cancellation is refused as cancelled", async () => {
  const { id, qrToken } = await addGuestReservation();
  const { page } = await openDoor();
  await callFunctionAs("manager", "cancelReservation", {
    reservationId: id,
    cancellationReason: "Private event",
  });

  await scanCode(page, qrToken);

  await expect(getHeading(page, "Cancelled")).toBeVisible();
  await expect(page.getByText("“Private event”")).toBeVisible();
});

test("guest after guest gets their own answer without a tap", async () => {
  const { qrToken } = await readReservation(RESERVATION_IDS.leylaUpcoming);
  const { barcode } = await readReservation(RESERVATION_IDS.tonightPaid);
  const { page } = await openDoor();

  await scanCode(page, qrToken);
  await expect(getHeading(page, "Wrong night")).toBeVisible();
  await scanCode(page, barcode);
  await expect(getHeading(page, "Paid")).toBeVisible();
  await scanCode(page, "https://example.com/another-club");
  await expect(getHeading(page, "Unknown code")).toBeVisible();
});

test("a pending reservation is confirmed and checked in at the door", async () => {
  const { id, entryCode } = await addGuestReservation({ status: "pending" });
  const { page } = await openDoor();

  await typeCode(page, entryCode.toLowerCase());
  await getButton(page, "Confirm and check in").click();

  await expect(getHeading(page, "Welcome in")).toBeVisible();
  expect((await readReservation(id)).status).toBe("seated");
});

test("a check-in from the list can be undone", async () => {
  const reservation = await addGuestReservation();
  const { page } = await openDoorHostApp();

  await getButton(await findParty(page, reservation), "Check in").click();
  await getButton(page, "Undo check-in").click();

  await expect(getHeading(page, "Check-in undone")).toBeVisible();
  expect((await readReservation(reservation.id)).status).toBe("confirmed");
});

test("an offline door cannot check and shows the last loaded list", async () => {
  const { qrToken } = await addGuestReservation();
  const { app, page } = await openDoor();
  await app.goOffline();
  await expect(getVisibleText(page, "Offline")).toBeVisible();

  await scanCode(page, qrToken);

  await expect(getHeading(page, "Cannot check now")).toBeVisible();
  await expect(getHeading(page, "LAST LOADED LIST")).toBeVisible();
  await expect(page.getByTestId("code-matches")).toContainText("Анна Каримова");
});

test("the last loaded list outlasts a return to Home while offline", async () => {
  const reservation = await addGuestReservation();
  const app = await openDoorHostApp();
  const { page } = app;
  await (await findParty(page, reservation)).waitFor();
  await app.goOffline();
  await expect(getVisibleText(page, "Offline")).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, "Scan at the door").click();
  await scanCode(page, reservation.qrToken);

  await expect(page.getByTestId("code-matches")).toContainText("Анна Каримова");
});

test("a retry after a lost reply is not a second scan", async () => {
  const { qrToken } = await addGuestReservation();
  const { app, page } = await openDoor();
  app.dropNextResponse("checkInReservation");

  await scanCode(page, qrToken);
  await expect(getHeading(page, "Cannot check now")).toBeVisible();
  await getButton(page, "Retry").click();

  await expect(getHeading(page, "Welcome in")).toBeVisible();
});

test("a stalled check fails well before the default request timeout", async () => {
  const { qrToken } = await addGuestReservation();
  const { app, page } = await openDoor();
  await app.stallBackend();

  await scanCode(page, qrToken);

  await expect(getHeading(page, "Cannot check now")).toBeVisible({ timeout: 12000 });
});
