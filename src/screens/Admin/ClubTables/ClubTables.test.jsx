import { screen } from "@testing-library/react-native";
import { buildManagerProfile, buildTable } from "@tests/app/support/builders";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import ClubTables from "./ClubTables";

const renderTables = (resources, options) =>
  renderScreen(ClubTables, {
    resources: { profile: buildManagerProfile(), ...resources },
    ...options,
  });

const openTable = async (tableFields) => {
  const { updateTable } = mockFunctions({ updateTable: () => ({}) });
  const { user } = await renderTables({ tables: [buildTable("T12", tableFields)] });
  await user.press(screen.getByRole("button", { name: "Show as a list" }));
  await user.press(screen.getByRole("button", { name: /^T12,/ }));

  const saveTable = async () => {
    await user.press(screen.getByRole("button", { name: "Save" }));
    return updateTable.mock.lastCall[0];
  };
  return { user, saveTable };
};

test("changes a table's price", async () => {
  const { user, saveTable } = await openTable();
  await user.paste(screen.getByLabelText("Minimum spend"), "275,50");
  expect(await saveTable()).toMatchObject({
    tableId: "T12",
    minSpend: 27550,
    seats: 6,
    status: "free",
  });
});

test("keeps a four-figure price when the seats change", async () => {
  const { user, saveTable } = await openTable({ minSpend: 120000 });
  await user.press(screen.getByRole("button", { name: "Increase: Seats" }));
  expect(await saveTable()).toMatchObject({ minSpend: 120000, seats: 7 });
});

test("frees an unavailable table", async () => {
  const { user, saveTable } = await openTable({ status: "unavailable" });
  await user.press(screen.getByRole("switch", { name: "Open for booking" }));
  expect(await saveTable()).toMatchObject({ status: "free" });
});

test("the legend lists only the standing statuses", async () => {
  await renderTables();
  const legendEntries = screen.getAllByText(/^(Free|Held|Reserved|Unavailable)$/, {
    includeHiddenElements: true,
  });
  expect(legendEntries.map(({ children }) => children[0])).toEqual(["Free", "Unavailable"]);
});

test("says when the club has no halls", async () => {
  await renderTables({ halls: [] });
  expect(screen.getByText("The floor plan is on its way")).toBeOnTheScreen();
});

test("is locked for a restricted admin", async () => {
  await renderTables({ profile: buildManagerProfile({ isRestricted: true }) });
  expect(screen.getByText("Managers only")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderTables({ tables: LOADING });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderTables({ tables: FAILED });
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderTables({ tables: LOADING }, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
