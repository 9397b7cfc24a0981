import { screen } from "@testing-library/react-native";
import { buildMenuItem } from "@tests/app/support/builders";
import { getButton, renderWizard } from "@tests/app/support/renderWizard";

const orderTwoBottles = async () => {
  const view = await renderWizard();
  await view.advanceSteps(3);
  await view.pressRepeatedly("Increase: Prosecco", 2);
  return view;
};

test("the order counts towards the minimum spend", async () => {
  await orderTwoBottles();

  expect(screen.getByText("2 items · 180 ₼")).toBeOnTheScreen();
  expect(screen.getByText("70 ₼ to the minimum spend")).toBeOnTheScreen();
});

test("an item that sells out is named and left off the order", async () => {
  const { deliverResource } = await orderTwoBottles();
  await deliverResource("menuItems", [buildMenuItem({ available: false })]);

  expect(screen.getByText("Sold out and left off your order: Prosecco")).toBeOnTheScreen();
  expect(screen.getByText("No pre-order")).toBeOnTheScreen();
});

test("an empty menu does not stop the booking", async () => {
  const { advanceSteps } = await renderWizard({ resources: { menuItems: [] } });
  await advanceSteps(4);

  expect(getButton("Reserve T12")).toBeEnabled();
});
