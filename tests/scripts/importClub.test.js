import { importClub } from "../../scripts/club/importClub.js";
import { parseClubFile } from "../../scripts/club/parseClubFile.js";
import { buildClubFile } from "./support/clubFile.js";
import { setUpEmptyProject } from "./support/setUpEmptyProject.js";

const server = setUpEmptyProject();

const importExampleClub = (editClub, now = 1000) =>
  importClub({ database: server.database, club: parseClubFile(buildClubFile(editClub)), now });

const removeVipTable = (club) => club.halls[0].tables.pop();

const addVipReservation = (status) =>
  server.database
    .doc("reservations/first")
    .set({ tableId: "V1", status, businessDate: "2027-01-16", guestName: "Leyla" });

beforeEach(() => importExampleClub());

test("stores a table with its hall, its defaults and money in qəpik", async () => {
  expect(await server.readDocument("tables/T1")).toEqual({
    id: "T1",
    hallId: "main",
    label: "T1",
    kind: "table",
    shape: "round",
    seats: 4,
    x: 30,
    y: 90,
    w: 48,
    h: 48,
    minSpend: 25000,
    status: "free",
    updatedAt: 1000,
  });
});

test("stores a menu item with its category's name and translations", async () => {
  expect(await server.readDocument("menuItems/prosecco")).toEqual({
    id: "prosecco",
    name: "Prosecco",
    category: "Sparkling",
    icon: "sparkling",
    price: 8950,
    available: true,
    sortOrder: 0,
    translations: { az: { category: "Köpüklü" }, ru: { name: "Просекко", category: "Игристое" } },
  });
});

test("changes nothing on a second run", async () => {
  expect(await importExampleClub(undefined, 2000)).toEqual([]);
});

test("updates only the table that differs", async () => {
  await importExampleClub((club) => (club.halls[0].tables[0].seats = 6), 2000);
  expect(await server.readCollection("tables")).toMatchObject([
    { id: "T1", seats: 6, minSpend: 25000, updatedAt: 2000 },
    { id: "V1", updatedAt: 1000 },
  ]);
});

test("removes a translation that has left the file", async () => {
  await importExampleClub((club) => delete club.halls[0].translations.ru);
  const hall = await server.readDocument("halls/main");
  expect(hall.translations).toEqual({ az: { name: "Əsas zal" } });
});

test("keeps a setting that the file does not name", async () => {
  await server.database.doc("settings/reservation").update({ closedDates: ["2027-01-20"] });
  await importExampleClub((club) => (club.settings.closeHour = 5));
  expect(await server.readDocument("settings/reservation")).toMatchObject({
    closeHour: 5,
    closedDates: ["2027-01-20"],
  });
});

test.each(["menu", "settings"])("changes nothing when the file omits %s", async (key) => {
  expect(await importExampleClub((club) => delete club[key])).toEqual([]);
});

test("deletes a table whose reservations are all past", async () => {
  await addVipReservation("billCompleted");
  await importExampleClub(removeVipTable);
  expect(await server.readDocument("tables/V1")).toBeNull();
});

test.each(["pending", "confirmed", "seated"])(
  "refuses to delete a table with a %s reservation",
  async (status) => {
    await addVipReservation(status);
    await expect(importExampleClub(removeVipTable)).rejects.toMatchObject({
      problems: [`Table V1 has a ${status} reservation on 2027-01-16 for Leyla`],
    });
  },
);

test("writes no other change of a refused file", async () => {
  await addVipReservation("confirmed");
  const importRequest = importExampleClub((club) => {
    removeVipTable(club);
    club.venue.name = "Gilavar";
  });
  await expect(importRequest).rejects.toThrow("removes reserved tables");
  expect(await server.readDocument("settings/venue")).toMatchObject({ name: "Xəzri" });
});
