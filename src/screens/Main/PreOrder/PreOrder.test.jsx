import { screen } from "@testing-library/react-native";
import { buildMenuItem, buildReservation, parseBakuTime } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { renderReservationScreen } from "@tests/app/support/renderReservationScreen";
import { advanceTime, FAILED, LOADING, SHEET_ANIMATION_MS } from "@tests/app/support/renderScreen";
import PreOrder from "./PreOrder";

const renderPreOrder = async (options) => {
  const rendered = await renderReservationScreen(PreOrder, buildReservation(), options);
  const pressButton = async (name) =>
    rendered.user.press(await screen.findByRole("button", { name }));
  return { ...rendered, pressButton };
};

/** Raises the saved 2 bottles at 90 ₼ to 3, for a total of 297 ₼. */
const renderReview = async () => {
  const rendered = await renderPreOrder();
  await rendered.pressButton("Increase: Prosecco");
  await rendered.pressButton("Review");
  return rendered;
};

const getReviewButton = () => screen.getByRole("button", { name: "Review" });

test("starts from the saved order, with nothing to review", async () => {
  await renderPreOrder();
  expect(screen.getByText("2 items · 180 ₼")).toBeOnTheScreen();
  expect(getReviewButton()).toBeDisabled();
});

test("updates the total and the minimum spend with the order", async () => {
  const { pressButton } = await renderPreOrder();
  await pressButton("Increase: Prosecco");
  expect(screen.getByText("Total 297.00 ₼")).toBeOnTheScreen();
  expect(screen.getByText("Minimum spend reached")).toBeOnTheScreen();
});

test("saves the lines with the total that the guest saw", async () => {
  const { updatePreOrder } = mockFunctions({ updatePreOrder: () => {} });
  const { pressButton } = await renderReview();
  await pressButton(/^Save/);
  expect(updatePreOrder).toHaveBeenCalledWith(
    expect.objectContaining({
      orderLines: [{ menuItemId: "prosecco", qty: 3 }],
      expectedTotal: 29700,
    }),
  );
});

test("leaves without a question after saving", async () => {
  mockFunctions({ updatePreOrder: () => {} });
  const { pressButton, getCurrentRoute } = await renderReview();
  await pressButton(/^Save/);
  await advanceTime(SHEET_ANIMATION_MS);
  expect(getCurrentRoute().name).toBe("Previous");
});

test("asks again with the server's total when it has changed", async () => {
  const { updatePreOrder } = mockFunctions({
    updatePreOrder: () => rejectWithRefusal("totalChanged", "It changed.", { total: 33000 }),
  });
  const { pressButton } = await renderReview();
  await pressButton(/^Save/);
  expect(screen.getByText("It changed.")).toBeOnTheScreen();
  await pressButton(/^Save · 330\.00/);
  expect(updatePreOrder).toHaveBeenLastCalledWith(
    expect.objectContaining({ expectedTotal: 33000 }),
  );
});

test("blocks the review when an added item sells out", async () => {
  const { pressButton, deliverResource } = await renderPreOrder();
  await pressButton("Increase: Prosecco");
  await deliverResource("menuItems", [buildMenuItem({ available: false })]);
  expect(getReviewButton()).toBeDisabled();
});

test("reverts a sold-out item to its saved quantity", async () => {
  const { pressButton, deliverResource } = await renderPreOrder();
  await pressButton("Increase: Prosecco");
  await deliverResource("menuItems", [buildMenuItem({ available: false })]);
  await pressButton("Remove it");
  expect(screen.getByText("2 items · 180 ₼")).toBeOnTheScreen();
});

test("lets an item that left the menu be removed", async () => {
  const { pressButton } = await renderPreOrder({ resources: { menuItems: [] } });
  await pressButton("Decrease: Prosecco");
  expect(screen.getByText("1 item · 90 ₼")).toBeOnTheScreen();
});

test("asks before discarding changes", async () => {
  const { pressButton } = await renderPreOrder();
  await pressButton("Increase: Prosecco");
  await pressButton("Back");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("is closed after the deadline", async () => {
  jest.setSystemTime(parseBakuTime("2027-01-16 21:01"));
  await renderPreOrder();
  expect(screen.getByText("The pre-order is closed")).toBeOnTheScreen();
});

test("disables the review offline", async () => {
  const { pressButton } = await renderPreOrder({ isOffline: true });
  await pressButton("Increase: Prosecco");
  expect(getReviewButton()).toBeDisabled();
  expect(screen.getByText("Changes need a connection.")).toBeOnTheScreen();
});

test("shows a skeleton while the menu loads", async () => {
  await renderPreOrder({ resources: { menuItems: LOADING } });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("offers a retry after a failure", async () => {
  await renderPreOrder({ resources: { menuItems: FAILED } });
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("says when the reservation does not exist", async () => {
  await renderReservationScreen(PreOrder, null);
  expect(screen.getByText("Reservation not found")).toBeOnTheScreen();
});
