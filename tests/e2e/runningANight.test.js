import { addReservation } from "../../dev/seed/seedHelpers";
import { getNightTime } from "../../dev/seed/seedTimes";
import {
  database,
  findDocuments,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  openClubAllDay,
  readDocument,
  signIn,
} from "./support";
import { findParty, openDoorHostApp } from "./support/adminArea";
import { getHeading, getQrCode } from "./support/wizard";

/** Resolves with Anna's Home and the door host's night list. */
const openGuestAndHostPages = async () => {
  const { page: guestPage } = await openApp();
  const [{ page: adminPage }] = await Promise.all([openDoorHostApp(), signIn(guestPage, "anna")]);
  return { guestPage, adminPage };
};

/** Opens Anna's pending request on her phone, and finds it in the night list. */
const openRequest = async () => {
  const reservation = await addReservation({ database }, { userId: "anna", status: "pending" });
  const { guestPage, adminPage } = await openGuestAndHostPages();
  await getTab(guestPage, "Reservations").click();
  await guestPage.getByRole("button", { name: /T12.*Pending/ }).click();
  return { guestPage, adminPage, partyCard: await findParty(adminPage, reservation) };
};

beforeEach(() => openClubAllDay());

test("confirming a request gives the guest their QR code", async () => {
  const { guestPage, partyCard } = await openRequest();

  await getButton(partyCard, "Confirm").click();

  await expect(getQrCode(guestPage)).toBeVisible();
});

test("the guest sees why a request was declined", async () => {
  const { guestPage, adminPage, partyCard } = await openRequest();

  await getButton(partyCard, "Decline").click();
  await adminPage.getByRole("textbox", { name: "Reason" }).fill("The hall is being repainted");
  await getButton(adminPage, "Decline request").click();

  await expect(getVisibleText(guestPage, "The hall is being repainted")).toBeVisible();
});

test("a request for another night is reached from tonight's list", async () => {
  const startAt = getNightTime(Date.now(), 8, "23:00");
  const { id } = await addReservation({ database }, { userId: "anna", status: "pending", startAt });
  const { page } = await openDoorHostApp();

  await page.getByRole("button", { name: /^1 to confirm on another night/ }).click();

  await expect(page.getByTestId(`party-${id}`)).toContainText("Анна Каримова");
});

test("every quick tap on a bill's line is saved", async () => {
  const reservation = await addReservation(
    { database },
    { userId: "anna", status: "seated", items: { prosecco: 1 } },
  );
  const { page } = await openDoorHostApp();
  await getButton(await findParty(page, reservation), "Open bill").click();

  await getButton(page, "Increase: Prosecco").click({ clickCount: 4 });

  await expect(page.getByText("5 × 90 ₼")).toBeVisible();
  expect((await readDocument(`reservations/${reservation.id}`)).total).toBe(49500);
});

test("a guest joins the queue, is called and is admitted to a table", async () => {
  const { guestPage, adminPage } = await openGuestAndHostPages();
  await getButton(adminPage, "Queue").click();
  const entryCard = adminPage.getByTestId(/^queue-entry-/).filter({ hasText: "Анна Каримова" });

  await getTab(guestPage, "Queue").click();
  await getButton(guestPage, "Join the queue").click();
  await getButton(entryCard, "Call in").click();
  await expect(getHeading(guestPage, "It’s your turn")).toBeVisible();

  await expect(entryCard.getByRole("progressbar")).toBeVisible();
  await getButton(entryCard, "Admit").click();
  await adminPage.getByRole("button", { name: /^Show all tables/ }).click();
  await adminPage.getByRole("radio", { name: /^T12 · Main/ }).click();
  await getButton(adminPage, "Admit to T12").click();

  await expect(getHeading(guestPage, "Welcome in")).toBeVisible();
  expect(await findDocuments("reservations", { userId: "anna" })).toMatchObject([
    { status: "seated", tableId: "T12", guests: 2 },
  ]);
});
