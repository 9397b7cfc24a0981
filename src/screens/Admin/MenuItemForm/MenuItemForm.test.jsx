import { screen } from "@testing-library/react-native";
import { buildManagerProfile, buildMenuItem } from "@tests/app/support/builders";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import MenuItemForm from "./MenuItemForm";

const MENU = [buildMenuItem({ translations: { ru: { name: "Просекко", category: "Игристое" } } })];

const renderForm = async (menuItems, { isRestricted, ...options } = {}) => {
  const { saveMenuItem } = mockFunctions({ saveMenuItem: () => ({}) });
  const { user, deliverResource } = await renderScreen(MenuItemForm, {
    resources: { profile: buildManagerProfile({ isRestricted }), menuItems },
    ...options,
  });

  const fillFields = async (textsByLabel) => {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await user.paste(screen.getByLabelText(label), text);
    }
  };
  const saveItem = async () => {
    await user.press(screen.getByRole("button", { name: "Save" }));
    return saveMenuItem.mock.lastCall?.[0];
  };
  return { user, deliverResource, fillFields, saveItem };
};

test("adds an item that is named in one language", async () => {
  const { fillFields, saveItem } = await renderForm(MENU);
  await fillFields({ "Name: English": "Cava", Price: "70,50" });
  expect(await saveItem()).toMatchObject({
    name: "Cava",
    category: "Sparkling",
    price: 7050,
    available: true,
  });
});

test("copies the translations of an existing category", async () => {
  const { fillFields, saveItem } = await renderForm(MENU);
  await fillFields({ "Name: English": "Cava", Price: "70" });
  expect((await saveItem()).translations).toEqual({
    az: {},
    en: { name: "Cava" },
    ru: { category: "Игристое" },
  });
});

test("adds a new category", async () => {
  const { user, fillFields, saveItem } = await renderForm(MENU);
  await user.press(screen.getByRole("button", { name: "New category" }));
  await fillFields({ "Name: English": "Tea", "Category: Русский": "Горячее", Price: "8" });
  expect((await saveItem()).category).toBe("Горячее");
});

test("requires a name, a category and a price for the first item", async () => {
  const { saveItem } = await renderForm([]);
  await saveItem();
  expect(screen.getAllByText("Fill this in.")).toHaveLength(3);
});

test("clears the name's error when another language is filled", async () => {
  const { fillFields, saveItem } = await renderForm(MENU);
  await fillFields({ Price: "8" });
  await saveItem();
  await fillFields({ "Name: Русский": "Чай" });
  expect(screen.queryByText("Fill this in.")).toBeNull();
});

test("keeps an item's names when its price changes", async () => {
  const { fillFields, saveItem } = await renderForm(MENU, { params: { menuItemId: "prosecco" } });
  await fillFields({ Price: "95" });
  expect(await saveItem()).toMatchObject({
    menuItemId: "prosecco",
    name: "Prosecco",
    price: 9500,
    translations: { ru: { name: "Просекко", category: "Игристое" } },
  });
});

test("keeps an item sold out that was marked while its form was open", async () => {
  const { deliverResource, fillFields, saveItem } = await renderForm(MENU, {
    params: { menuItemId: "prosecco" },
  });
  await fillFields({ Price: "95" });
  await deliverResource("menuItems", [buildMenuItem({ available: false })]);
  expect((await saveItem()).available).toBe(false);
});

test("presets the icon of the chosen category", async () => {
  const platter = buildMenuItem({ id: "platter", category: "Food", icon: "food" });
  const { user } = await renderForm([...MENU, platter]);
  await user.press(screen.getByRole("button", { name: "Food" }));
  expect(screen.getByRole("radio", { name: "Food" })).toBeChecked();
});

test("is locked for a restricted admin", async () => {
  await renderForm(MENU, { isRestricted: true });
  expect(screen.getByText("Managers only")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderForm(LOADING);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderForm(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderForm(LOADING, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
