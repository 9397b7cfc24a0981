import { screen } from "@testing-library/react-native";
import { buildOrderLine, buildReservation } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import Receipt from "./Receipt";

const renderReceipt = (overrides) => {
  const reservation = buildReservation({
    orderLines: [buildOrderLine({ qty: 2, unitPrice: 5000 })],
    ...overrides,
  });
  return renderScreen(() => <Receipt reservation={reservation} />);
};

test("shows the club, the night, the table and the party", async () => {
  await renderReceipt();
  expect(screen.getByTestId("receipt")).toHaveTextContent(
    /Neftçilər prospektiSat 16 Jan · 23:00Main · T12Leyla Məmmədova4 guests/,
  );
});

test("adds the service charge to the subtotal", async () => {
  await renderReceipt();
  expect(screen.getByTestId("receipt")).toHaveTextContent(
    /Subtotal100\.00Service 10%10\.00TOTAL110\.00 ₼$/,
  );
});

test("strikes a cancelled service charge through", async () => {
  await renderReceipt({ serviceChargeCancelled: true });
  expect(screen.getByText("10.00")).toHaveStyle({ textDecorationLine: "line-through" });
  expect(screen.getByText("100.00 ₼")).toBeOnTheScreen();
});

test("shows a discount as a negative amount", async () => {
  await renderReceipt({ discount: 2500 });
  expect(screen.getByText("−25.00")).toBeOnTheScreen();
});

test("omits the discount line without hasDiscount", async () => {
  await renderReceipt();
  expect(screen.queryByText("Discount")).toBeNull();
});

test("shows both parts of a split payment", async () => {
  await renderReceipt({ cardAmount: 6000, tillAmount: 5000, paidCardLastDigits: "4821" });
  expect(screen.getByTestId("receipt")).toHaveTextContent(
    /Paid by card 482160\.00Paid at the till50\.00$/,
  );
});

test("omits a payment method that paid nothing", async () => {
  await renderReceipt({ cardAmount: 0, tillAmount: 11000 });
  expect(screen.queryByText(/Paid by card/)).toBeNull();
});

test("says when nothing is ordered", async () => {
  await renderReceipt({ orderLines: [] });
  expect(screen.getByText("Nothing ordered")).toBeOnTheScreen();
});

test("names a line in the app's language", async () => {
  const line = buildOrderLine({ name: "Meyvə", translations: { en: { name: "Fruit platter" } } });
  await renderReceipt({ orderLines: [line] });
  expect(screen.getByText("Fruit platter")).toBeOnTheScreen();
});
