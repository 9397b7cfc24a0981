import { screen } from "@testing-library/react-native";
import { buildMenuItem, buildOrderLine } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import MenuPicker from "./MenuPicker";

const MENU_ITEMS = [
  buildMenuItem(),
  buildMenuItem({ id: "vintage", name: "Vintage", available: false }),
  buildMenuItem({ id: "fruit", name: "Fruit platter", category: "Food", icon: "fruit" }),
];

const renderPicker = (props) =>
  renderScreen(() => <MenuPicker menuItems={MENU_ITEMS} quantities={{}} {...props} />);

const queryButton = (name) => screen.queryByRole("button", { name });

test("lists only the selected category", async () => {
  const { user } = await renderPicker();
  await user.press(queryButton("Food"));
  expect(screen.getByText("Fruit platter")).toBeOnTheScreen();
  expect(screen.queryByText("Prosecco")).toBeNull();
});

test("reports the item and its new quantity", async () => {
  const onQuantityChange = jest.fn();
  const { user } = await renderPicker({ quantities: { prosecco: 2 }, onQuantityChange });
  await user.press(queryButton("Increase: Prosecco"));
  expect(onQuantityChange).toHaveBeenCalledWith("prosecco", 3);
});

test("counts the ordered items on each category's chip", async () => {
  await renderPicker({ quantities: { fruit: 3 } });
  expect(queryButton("Food · 3")).toBeOnTheScreen();
});

test("has no stepper for a sold-out item", async () => {
  await renderPicker();
  expect(screen.getByText("Sold out")).toBeOnTheScreen();
  expect(queryButton("Increase: Vintage")).toBeNull();
});

test("lets a saved sold-out item decrease but not increase", async () => {
  const existingLines = [buildOrderLine({ menuItemId: "vintage", qty: 2 })];
  await renderPicker({ quantities: { vintage: 2 }, existingLines });
  expect(queryButton("Increase: Vintage")).toBeDisabled();
  expect(queryButton("Decrease: Vintage")).toBeEnabled();
});

test("shows a saved line's price instead of the menu's", async () => {
  await renderPicker({ existingLines: [buildOrderLine({ unitPrice: 8000 })] });
  expect(screen.getByText("80 ₼")).toBeOnTheScreen();
});

test("limits a line to 99", async () => {
  await renderPicker({ quantities: { prosecco: 99 } });
  expect(queryButton("Increase: Prosecco")).toBeDisabled();
});

test("refuses a 51st distinct item", async () => {
  const entries = Array.from({ length: 50 }, (_, index) => [`item-${index}`, 1]);
  await renderPicker({ quantities: Object.fromEntries(entries) });
  expect(queryButton("Increase: Prosecco")).toBeDisabled();
  expect(screen.getByText("An order holds up to 50 different items.")).toBeOnTheScreen();
});

test("explains an empty menu", async () => {
  await renderPicker({ menuItems: [] });
  expect(screen.getByText("No menu yet")).toBeOnTheScreen();
});
