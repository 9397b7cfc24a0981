import { RESERVATION_IDS } from "../../dev/seed/seedIds";
import { getNightDate } from "../../dev/seed/seedTimes";
import { findDocuments, getButton, openClubAllDay, readDocument } from "./support";
import { openDoorHostApp } from "./support/adminArea";
import { getHeading, getTable } from "./support/wizard";

const openNightMap = async () => {
  const { page } = await openDoorHostApp();
  await getButton(page, "Floor map").click();
  return page;
};

beforeEach(() => openClubAllDay());

test("an admin blocks a table for tonight", async () => {
  const page = await openNightMap();

  await getTable(page, "T12, free").click();
  await getButton(page, "Block for this night").click();

  await expect(getTable(page, "T12, unavailable")).toBeVisible();
  expect(await readDocument(`tableAvailability/${getNightDate(Date.now(), 0)}_T12`)).toMatchObject({
    status: "unavailable",
    isBlocked: true,
  });
});

test("an admin moves a party to another table", async () => {
  const page = await openNightMap();

  await getTable(page, "T3, reserved, Nigar Əliyeva").click();
  await getButton(page, "Move to another table").click();
  await expect(getHeading(page, "Pick the new table")).toBeVisible();
  await getTable(page, "T12, free").click();
  await getButton(page, "Move to T12").click();

  await expect(getTable(page, "T12, reserved, Nigar Əliyeva")).toBeVisible();
  await expect(getTable(page, "T3, free")).toBeVisible();
  const reservation = await readDocument(`reservations/${RESERVATION_IDS.tonightConfirmed}`);
  expect(reservation.tableId).toBe("T12");
});

test("an admin seats a walk-in", async () => {
  const page = await openNightMap();

  await getTable(page, "T12, free").click();
  await getButton(page, "Seat a walk-in").click();
  await page.getByRole("textbox", { name: "Guest’s name" }).fill("Emil Rzayev");
  await getButton(page, "Seat at T12").click();

  await expect(getTable(page, "T12, reserved, Emil Rzayev")).toBeVisible();
  expect(await findDocuments("reservations", { guestName: "Emil Rzayev" })).toMatchObject([
    { tableId: "T12", status: "seated", guests: 2, userId: null },
  ]);
});
