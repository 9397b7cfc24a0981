import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildMemberCard,
  buildReservation,
  buildTransaction,
  parseBakuTime,
} from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import History from "./History";

const GOLD_TRANSACTIONS_KEY = 'transactions{"cardId":"gold"}';
const VISITS_KEY = 'pastReservations{"status":"billCompleted"}';

const goldCard = buildMemberCard({ id: "gold", cardNumber: "9940120051860937", balance: 7000 });
const blueTopUp = buildTransaction({ id: "blue-top-up", amount: 50000 });
const goldTopUp = buildTransaction({
  id: "gold-top-up",
  cardId: "gold",
  amount: 7000,
  at: parseBakuTime("2026-12-31 23:30"),
});

const buildVisit = (overrides) => buildReservation({ status: "billCompleted", ...overrides });

const renderHistory = (resources, options) =>
  renderScreen(History, {
    resources: {
      memberCards: [buildMemberCard(), goldCard],
      transactions: [blueTopUp, goldTopUp],
      [GOLD_TRANSACTIONS_KEY]: [goldTopUp],
      ...resources,
    },
    ...options,
  });

const renderVisits = async (resources, options) => {
  const view = await renderHistory(resources, options);
  await view.user.press(screen.getByRole("tab", { name: "Visits" }));
  return view;
};

const getButton = (name) => screen.getByRole("button", { name });

test("shows each card's balance and the total", async () => {
  await renderHistory();
  expect(getButton("All cards, 490.50 ₼")).toBeSelected();
  expect(getButton("Card ending 4821, balance 420.50 ₼")).toBeOnTheScreen();
  expect(getButton("Card ending 0937, balance 70.00 ₼")).toBeOnTheScreen();
});

test("a single card shows its balance with no filter", async () => {
  await renderHistory({ memberCards: [buildMemberCard()] });
  expect(screen.getByText("420.50 ₼")).toBeOnTheScreen();
  expect(screen.queryByText("All cards")).toBeNull();
});

test("groups transactions by month", async () => {
  await renderHistory();
  expect(screen.getByRole("heading", { name: "JANUARY 2027" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "DECEMBER 2026" })).toBeOnTheScreen();
});

test("a card's tile filters the transactions", async () => {
  const { user } = await renderHistory();
  await user.press(getButton(/^Card ending 0937/));
  expect(screen.getByText("+70.00 ₼")).toBeOnTheScreen();
  expect(screen.queryByText("+500.00 ₼")).toBeNull();
});

test("the cardId param selects that card", async () => {
  await renderHistory({}, { params: { cardId: "gold" } });
  expect(getButton(/^Card ending 0937/)).toBeSelected();
});

test("a card without transactions offers to clear the filter", async () => {
  const { user } = await renderHistory(
    { [GOLD_TRANSACTIONS_KEY]: [] },
    { params: { cardId: "gold" } },
  );
  await user.press(getButton("Show all cards"));
  expect(screen.getByText("+500.00 ₼")).toBeOnTheScreen();
});

test("the end of a full page requests the next one", async () => {
  const transactions = Array.from({ length: 20 }, (_, index) =>
    buildTransaction({ id: `top-up-${index}` }),
  );
  const { store } = await renderHistory({ transactions });
  fireEvent(screen.getByTestId("history-list"), "endReached");
  expect(Object.values(store.getState().resourceRequests)).toMatchObject([
    { name: "transactions", params: { limit: 40 } },
  ]);
});

test("shows the empty state without transactions", async () => {
  await renderHistory({ memberCards: [], transactions: [] });
  expect(screen.getByText("No transactions yet")).toBeOnTheScreen();
});

test.each(["memberCards", "transactions"])("shows a skeleton while %s load", async (name) => {
  await renderHistory({ [name]: LOADING });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test.each(["memberCards", "transactions"])("shows the error state when %s fail", async (name) => {
  await renderHistory({ [name]: FAILED });
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("offline, shows cached transactions with the offline tag", async () => {
  await renderHistory({}, { isOffline: true });
  expect(screen.getByText("+500.00 ₼")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

describe("visits", () => {
  test("show their totals", async () => {
    await renderVisits({ [VISITS_KEY]: [buildVisit()] });
    expect(screen.getByText("198.00 ₼")).toBeOnTheScreen();
  });

  test("belong to the month in which the night began", async () => {
    await renderVisits({
      [VISITS_KEY]: [buildVisit({ startAt: parseBakuTime("2027-01-01 01:00") })],
    });
    expect(screen.getByRole("heading", { name: "DECEMBER 2026" })).toBeOnTheScreen();
  });

  test("come from the cache offline, without cancelled reservations", async () => {
    const cancelled = buildReservation({ id: "cancelled", status: "cancelled" });
    await renderVisits({ pastReservations: [cancelled, buildVisit()] }, { isOffline: true });
    expect(screen.getByText("Paid")).toBeOnTheScreen();
    expect(screen.queryByText("Cancelled")).toBeNull();
  });

  test("have an empty state that opens the wizard", async () => {
    const { user, getCurrentRoute } = await renderVisits({ [VISITS_KEY]: [] });
    await user.press(getButton("Reserve a table"));
    expect(getCurrentRoute().name).toBe("Wizard");
  });
});
