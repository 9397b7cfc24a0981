import { screen } from "@testing-library/react-native";
import { buildMemberCard, buildOrderLine, parseBakuTime } from "@tests/app/support/builders";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { buildOpenBill, renderBill } from "@tests/app/support/renderBill";

const getAmountField = () => screen.getByLabelText("From the card");

const openPayment = async ({ respond = () => ({}), ...options } = {}) => {
  const functions = mockFunctions({ completeBill: respond, addMinimumSpendShortfall: respond });
  const result = await renderBill(options);
  await result.pressButtons("Complete bill");
  return { ...result, ...functions };
};

test("the card pays the whole total by default", async () => {
  const { pressButtons, completeBill } = await openPayment();
  await pressButtons("Continue", "Confirm payment");
  expect(completeBill.mock.lastCall[0]).toMatchObject({
    expectedTotal: 19800,
    memberCardId: "card-1",
    cardAmount: 19800,
  });
});

test("a low balance leaves the rest to the till", async () => {
  await openPayment({ cards: [buildMemberCard({ balance: 5000 })] });
  expect(getAmountField()).toHaveDisplayValue("50");
  expect(screen.getByLabelText("At the till: 148.00 ₼")).toBeOnTheScreen();
});

test("choosing another card sets the amount from its balance", async () => {
  const otherCard = buildMemberCard({ id: "card-2", cardNumber: "9940120051860937", balance: 800 });
  const { user } = await openPayment({ cards: [buildMemberCard(), otherCard] });
  await user.paste(getAmountField(), "100");
  await user.press(screen.getByRole("radio", { name: /0937/ }));
  expect(getAmountField()).toHaveDisplayValue("8");
});

test("an amount above the total is refused", async () => {
  const { user, pressButtons } = await openPayment();
  await user.paste(getAmountField(), "198,01");
  await pressButtons("Continue");
  expect(screen.getByText("At most 198 ₼.")).toBeOnTheScreen();
});

test.each([
  ["a blocked card", { cards: [buildMemberCard({ blocked: true })] }],
  ["a non-member", { reservation: buildOpenBill({ userId: null }) }],
])("%s pays at the till", async (_name, options) => {
  const { pressButtons, completeBill } = await openPayment(options);
  await pressButtons("Continue", "Confirm payment");
  expect(completeBill.mock.lastCall[0]).not.toHaveProperty("memberCardId");
});

test("a total that changes during the confirmation is refused and shown anew", async () => {
  const { pressButtons, deliverReservation, completeBill } = await openPayment({
    respond: () => rejectWithRefusal("totalChanged", "The total has changed."),
  });
  await pressButtons("Continue");
  await deliverReservation(buildOpenBill({ orderLines: [buildOrderLine({ qty: 3 })] }));
  await pressButtons("Confirm payment");
  expect(completeBill.mock.lastCall[0].expectedTotal).toBe(19800);
  expect(screen.getByText("The total has changed.")).toBeOnTheScreen();
  expect(getAmountField()).toHaveDisplayValue("297");
});

describe("a shortfall", () => {
  test("is stated before the payment", async () => {
    await openPayment();
    expect(screen.getByText("70 ₼ short of the minimum spend.")).toBeOnTheScreen();
  });

  test("is added from the sheet", async () => {
    const { pressButtons, addMinimumSpendShortfall } = await openPayment();
    await pressButtons("Add it to the bill");
    expect(addMinimumSpendShortfall).toHaveBeenCalledTimes(1);
  });

  test("blocks the payment until it is saved", async () => {
    const { pressButtons } = await openPayment({ respond: rejectAsUnreachable });
    await pressButtons("Add it to the bill");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });
});

test("a double tap on Continue does not pay", async () => {
  const { user, completeBill } = await openPayment();
  await user.press(screen.getByRole("button", { name: "Continue" }));
  await user.press(screen.getByRole("button", { name: "Confirm payment" }));
  expect(completeBill).not.toHaveBeenCalled();
});

test("a retry repeats the payment with its clientRequestId", async () => {
  const { pressButtons, completeBill } = await openPayment({ respond: rejectAsUnreachable });
  await pressButtons("Continue", "Confirm payment", "Confirm payment");
  const [[firstRequest], [secondRequest]] = completeBill.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
});

test("a completed bill shows when it was paid", async () => {
  const completedAt = parseBakuTime("2027-01-17 02:41");
  await renderBill({ reservation: buildOpenBill({ status: "billCompleted", completedAt }) });
  expect(screen.getByText("Paid at 02:41")).toBeOnTheScreen();
});
