import { screen } from "@testing-library/react-native";
import { buildManagerProfile, buildMenuItem } from "@tests/app/support/builders";
import { mockFunctions, rejectAsUnreachable } from "@tests/app/support/mockFunctions";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import ClubMenu from "./ClubMenu";

const MENU = [
  buildMenuItem(),
  buildMenuItem({
    id: "fruit",
    name: "Fruit platter",
    category: "Food",
    translations: { ru: { name: "Фрукты" } },
  }),
];

const renderMenu = (menuItems, { isRestricted, ...options } = {}) =>
  renderScreen(ClubMenu, {
    resources: { profile: buildManagerProfile({ isRestricted }), menuItems },
    ...options,
  });

const getSwitch = () => screen.getByRole("switch", { name: "Available: Prosecco" });

test("lets a restricted admin mark an item sold out", async () => {
  const { setMenuItemAvailability } = mockFunctions({ setMenuItemAvailability: () => ({}) });
  const { user } = await renderMenu(MENU, { isRestricted: true });
  await user.press(getSwitch());
  expect(setMenuItemAvailability.mock.lastCall[0]).toMatchObject({
    menuItemId: "prosecco",
    available: false,
  });
});

test("says when a toggle fails", async () => {
  mockFunctions({ setMenuItemAvailability: rejectAsUnreachable });
  const { user } = await renderMenu(MENU);
  await user.press(getSwitch());
  expect(screen.getByText(/couldn’t reach the club/)).toBeOnTheScreen();
});

test("disables the toggles offline", async () => {
  await renderMenu(MENU, { isOffline: true });
  expect(getSwitch()).toBeDisabled();
});

test("opens an item for a manager", async () => {
  const { user, getCurrentRoute } = await renderMenu(MENU);
  await user.press(screen.getByText("Prosecco"));
  expect(getCurrentRoute()).toMatchObject({
    name: "MenuItemForm",
    params: { menuItemId: "prosecco" },
  });
});

test("offers a restricted admin no adding or editing", async () => {
  await renderMenu(MENU, { isRestricted: true });
  expect(screen.queryByRole("button", { name: /New item|Prosecco/ })).toBeNull();
});

test("finds an item by its name in another language", async () => {
  const { user } = await renderMenu(MENU);
  await user.paste(screen.getByLabelText("Search the menu"), "фрук");
  expect(screen.getByText("Fruit platter")).toBeOnTheScreen();
  expect(screen.queryByText("Prosecco")).toBeNull();
});

test("says when the menu is empty", async () => {
  await renderMenu([]);
  expect(screen.getByText("No menu yet")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderMenu(LOADING);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderMenu(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderMenu(LOADING, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
