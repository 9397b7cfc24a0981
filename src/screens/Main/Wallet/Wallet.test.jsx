import { screen } from "@testing-library/react-native";
import { buildMemberCard, buildTransaction } from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Wallet from "./Wallet";

const GOLD_TRANSACTIONS_KEY = 'transactions{"cardId":"gold"}';

const goldCard = buildMemberCard({ id: "gold", cardNumber: "9940120051860937" });
const blueTopUp = buildTransaction({ id: "blue-top-up", amount: 50000 });
const goldTopUp = buildTransaction({ id: "gold-top-up", cardId: "gold", amount: 7000 });

const renderWallet = (resources, options) =>
  renderScreen(Wallet, {
    resources: {
      memberCards: [buildMemberCard(), goldCard],
      transactions: [blueTopUp, goldTopUp],
      [GOLD_TRANSACTIONS_KEY]: [goldTopUp],
      ...resources,
    },
    ...options,
  });

const getStackedCards = () => screen.getAllByRole("button", { name: /^Card ending/ });

const renderWithGoldCardOpen = async (resources, options) => {
  const view = await renderWallet(resources, options);
  await view.user.press(screen.getByRole("button", { name: /^Card ending 0937/ }));
  return view;
};

test("stacks every card", async () => {
  await renderWallet();
  expect(getStackedCards()).toHaveLength(2);
});

test("a tapped card expands to its back", async () => {
  await renderWithGoldCardOpen();
  expect(screen.getByText("9940 1200 5186 0937")).toBeOnTheScreen();
});

test("an open card lists only its own transactions", async () => {
  await renderWithGoldCardOpen();
  expect(screen.getByText("+70.00 ₼")).toBeOnTheScreen();
  expect(screen.queryByText("+500.00 ₼")).toBeNull();
});

test("All history opens the open card's history", async () => {
  const { user, getCurrentRoute } = await renderWithGoldCardOpen();
  await user.press(screen.getByRole("button", { name: "All history" }));
  expect(getCurrentRoute()).toMatchObject({ name: "History", params: { cardId: "gold" } });
});

test("Show all cards returns the open card to the stack", async () => {
  const { user } = await renderWithGoldCardOpen();
  await user.press(screen.getByRole("button", { name: "Show all cards" }));
  expect(getStackedCards()).toHaveLength(2);
});

test("an open card without transactions says what will appear", async () => {
  await renderWithGoldCardOpen({ [GOLD_TRANSACTIONS_KEY]: [] });
  expect(screen.getByText("Payments and top-ups will appear here.")).toBeOnTheScreen();
});

test("an open blocked card says that it cannot pay", async () => {
  await renderWithGoldCardOpen({
    memberCards: [buildMemberCard(), { ...goldCard, blocked: true }],
  });
  expect(screen.getByText(/^This card can’t be used to pay/)).toBeOnTheScreen();
});

test("offline, an open card lists its cached transactions", async () => {
  await renderWithGoldCardOpen({ [GOLD_TRANSACTIONS_KEY]: LOADING }, { isOffline: true });
  expect(screen.getByText("+70.00 ₼")).toBeOnTheScreen();
  expect(screen.queryByText("+500.00 ₼")).toBeNull();
});

test("shows a skeleton while the cards load", async () => {
  await renderWallet({ memberCards: LOADING });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("shows the empty state without cards", async () => {
  await renderWallet({ memberCards: [] });
  expect(screen.getByText("No card yet — ask at the desk")).toBeOnTheScreen();
});

test("shows the error state when the cards fail", async () => {
  await renderWallet({ memberCards: FAILED });
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});
