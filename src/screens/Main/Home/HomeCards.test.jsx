import { fireEvent, screen } from "@testing-library/react-native";
import { buildManagerProfile, buildMemberCard } from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import HomeCards from "./HomeCards";

const buildCards = (cardCount) =>
  Array.from({ length: cardCount }, (_, index) =>
    buildMemberCard({ id: `card-${index}`, cardNumber: `994012007733${4821 + index}` }),
  );

const renderCards = (memberCards, options) =>
  renderScreen(HomeCards, { resources: { memberCards }, ...options });

const getFirstCard = () => screen.getByRole("button", { name: /^Card ending 4821/ });

test("lists every card", async () => {
  await renderCards(buildCards(10));
  expect(screen.getAllByRole("button", { name: /^Card ending/ })).toHaveLength(10);
});

test("the page dots follow a swipe to the end", async () => {
  await renderCards(buildCards(3));
  fireEvent.scroll(screen.getByTestId("card-carousel"), {
    nativeEvent: { contentOffset: { x: 5000 } },
  });
  expect(screen.getByLabelText("Card 3 of 3")).toBeOnTheScreen();
});

test("with two cards a long press opens Wallet", async () => {
  const { user, getCurrentRoute } = await renderCards(buildCards(2));
  await user.longPress(getFirstCard());
  expect(getCurrentRoute().name).toBe("Wallet");
});

test("the long press that opens Wallet triggers a haptic", async () => {
  const { user, adapters } = await renderCards(buildCards(2));
  await user.longPress(getFirstCard());
  expect(adapters.haptics.calls).toEqual(["impact"]);
});

test("an accessibility action opens Wallet", async () => {
  const { getCurrentRoute } = await renderCards(buildCards(2));
  const [{ name: actionName }] = getFirstCard().props.accessibilityActions;
  fireEvent(getFirstCard(), "accessibilityAction", { nativeEvent: { actionName } });
  expect(getCurrentRoute().name).toBe("Wallet");
});

test("with one card a long press does nothing", async () => {
  const { user, adapters, getCurrentRoute } = await renderCards(buildCards(1));
  await user.longPress(getFirstCard());
  expect(getCurrentRoute().name).toBe("Subject");
  expect(screen.queryByText("Card number")).toBeNull();
  expect(adapters.haptics.calls).toEqual([]);
});

test("a guest without a card is sent to the desk", async () => {
  await renderCards([]);
  expect(screen.getByText("No card yet — ask at the desk")).toBeOnTheScreen();
});

test("an admin without a card gets no placeholder", async () => {
  await renderScreen(HomeCards, { resources: { profile: buildManagerProfile() } });
  expect(screen.queryByText("No card yet — ask at the desk")).toBeNull();
});

test("shows a skeleton while the cards load", async () => {
  await renderCards(LOADING);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("shows the error state when the cards fail", async () => {
  await renderCards(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("shows cached cards offline", async () => {
  await renderCards(buildCards(1), { isOffline: true });
  expect(getFirstCard()).toBeOnTheScreen();
});
