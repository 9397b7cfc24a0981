import { screen } from "@testing-library/react-native";
import { buildTransaction } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import TransactionRow from "./TransactionRow";

const BILL_FIELDS = { reservationId: "reservation-1", description: "T7" };

const renderRow = (fields, props) =>
  renderScreen(() => <TransactionRow transaction={buildTransaction(fields)} {...props} />);

test.each([
  ["Top-up at the desk, +500.00 ₼", { type: "topup" }],
  ["Top-up reversed, −500.00 ₼", { type: "topupReversal" }],
  ["Payment at the club, −500.00 ₼", { type: "spend" }],
  ["Bar, −500.00 ₼", { type: "spend", description: "Bar" }],
  ["Table T7, −500.00 ₼", { type: "spend", ...BILL_FIELDS }],
  ["Refund, +500.00 ₼", { type: "refund" }],
  ["Refund · Table T7, +500.00 ₼", { type: "refund", ...BILL_FIELDS }],
])("reads %s", async (expectedText, fields) => {
  await renderRow(fields);
  expect(screen.getByLabelText(`${expectedText}, 8 Jan, 22:15`)).toBeOnTheScreen();
});

test("a spend with a reservation opens its receipt", async () => {
  const { user, getCurrentRoute } = await renderRow({ type: "spend", ...BILL_FIELDS });
  await user.press(screen.getByRole("button"));
  expect(getCurrentRoute()).toMatchObject({
    name: "ReservationDetail",
    params: { reservationId: "reservation-1" },
  });
});

test("a transaction without a reservation is not a button", async () => {
  await renderRow({ type: "spend" });
  expect(screen.queryByRole("button")).toBeNull();
});

test("onPress receives the transaction", async () => {
  const onPress = jest.fn();
  const { user } = await renderRow({ id: "top-up-7" }, { onPress });
  await user.press(screen.getByRole("button"));
  expect(onPress).toHaveBeenCalledWith(expect.objectContaining({ id: "top-up-7" }));
});
