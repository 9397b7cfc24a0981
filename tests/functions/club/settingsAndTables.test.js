import { manager } from "../support/clubFixture.js";
import { countOutcomes } from "../support/countOutcomes.js";
import { DEFAULT_NOW, getErrorCode, setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

describe("updateReservationSettings", () => {
  const updateSettings = (fields) =>
    server.callOperation("updateReservationSettings", manager, fields);

  test("changes only the fields that it is given", async () => {
    await updateSettings({ serviceChargePct: 12.5 });

    expect(await server.readDocument("settings/reservation")).toEqual({
      id: "reservation",
      mobileReservationEnabled: true,
      serviceChargePct: 12.5,
    });
  });

  test("creates the document for a new club", async () => {
    await server.database.doc("settings/reservation").delete();

    await updateSettings({ autoConfirm: true });

    expect(await server.readDocument("settings/reservation")).toMatchObject({ autoConfirm: true });
  });

  test("checks one new hour against the stored other", async () => {
    expect(await getErrorCode(updateSettings({ openHour: 10 }))).toBe("invalidOpeningHours");
  });

  test("two concurrent edits cannot combine into hours that span 12:00", async () => {
    const requests = [updateSettings({ openHour: 2 }), updateSettings({ closeHour: 1 })];

    expect(await countOutcomes(requests)).toEqual({ accepted: 1, invalidOpeningHours: 1 });
  });

  test("refuses a closed date that does not exist", async () => {
    expect(await getErrorCode(updateSettings({ closedDates: ["2027-02-30"] }))).toBe(
      "invalidInput",
    );
  });

  test("is audited once with the changed fields when it is sent twice", async () => {
    await updateSettings({ mobileReservationEnabled: true, maxDaysAhead: 30 });
    await updateSettings({ mobileReservationEnabled: true, maxDaysAhead: 30 });

    expect(await server.readCollection("auditEvents")).toMatchObject([
      { subjectLabel: "Xəzri", changedFields: ["maxDaysAhead"] },
    ]);
  });
});

describe("updateTable", () => {
  const updateTable = (overrides) =>
    server.callOperation("updateTable", manager, {
      tableId: "T12",
      seats: 8,
      minSpend: 40000,
      status: "unavailable",
      ...overrides,
    });

  test("changes the seats, the minimum spend and the standing status", async () => {
    await updateTable();

    expect(await server.readDocument("tables/T12")).toMatchObject({
      label: "T12",
      seats: 8,
      minSpend: 40000,
      status: "unavailable",
      updatedAt: DEFAULT_NOW,
    });
  });

  test("is audited with the table's label", async () => {
    await updateTable();

    expect(await server.readCollection("auditEvents")).toMatchObject([{ subjectLabel: "T12" }]);
  });

  test("refuses a status that belongs to one night", async () => {
    expect(await getErrorCode(updateTable({ status: "reserved" }))).toBe("invalidInput");
  });

  test("refuses an unknown table", async () => {
    expect(await getErrorCode(updateTable({ tableId: "T99" }))).toBe("tableNotFound");
  });
});
