import { screen } from "@testing-library/react-native";
import { buildMemberCard, buildTransaction } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { renderMemberDetail } from "@tests/app/support/renderMemberDetail";

const topUp = buildTransaction({ amount: 10000 });
const spend = buildTransaction({
  type: "spend",
  amount: 5000,
  refundedAmount: 2000,
  description: "Bar",
});

const enterAmount = async (buttonName, text, options) => {
  const view = await renderMemberDetail(options);
  await view.pressButton(buttonName);
  await view.user.paste(screen.getByLabelText("Amount"), text);
  return view;
};

describe("a top-up", () => {
  test("shows the resulting balance first", async () => {
    await enterAmount("Top up", "12,50");
    expect(screen.getByText("433.00 ₼")).toBeOnTheScreen();
  });

  test("sends 12,50 as 1250 qəpik", async () => {
    const { topUpCard } = mockFunctions({ topUpCard: () => ({}) });
    const { pressButton } = await enterAmount("Top up", "12,50");
    await pressButton("Add 12.50 ₼");
    expect(topUpCard.mock.calls[0][0]).toMatchObject({ memberCardId: "card-1", amount: 1250 });
  });

  test("takes a quick amount", async () => {
    const { pressButton } = await enterAmount("Top up", "");
    await pressButton("1,000 ₼");
    expect(screen.getByRole("button", { name: "Add 1,000.00 ₼" })).toBeOnTheScreen();
  });

  test("shows the server's refusal", async () => {
    mockFunctions({ topUpCard: () => rejectWithRefusal("cardBlocked", "This card is blocked.") });
    const { pressButton } = await enterAmount("Top up", "50");
    await pressButton("Add 50.00 ₼");
    expect(screen.getByRole("alert")).toHaveTextContent("This card is blocked.");
  });

  test("cannot be confirmed offline", async () => {
    await enterAmount("Top up", "50", { isOffline: true });
    expect(screen.getByRole("button", { name: "Add 50.00 ₼" })).toBeDisabled();
  });
});

describe("a charge", () => {
  test("sends its description", async () => {
    const { chargeCard } = mockFunctions({ chargeCard: () => ({}) });
    const { user, pressButton } = await enterAmount("Charge", "18");
    await user.paste(screen.getByLabelText("What for"), "Negroni");
    await pressButton("Deduct 18.00 ₼");
    expect(chargeCard.mock.calls[0][0]).toMatchObject({ amount: 1800, description: "Negroni" });
  });

  test("is limited to the balance", async () => {
    const { pressButton } = await enterAmount("Charge", "420.51");
    await pressButton("Deduct");
    expect(screen.getByRole("alert")).toHaveTextContent("At most 420.50 ₼.");
  });
});

test("the actions apply to the card that the member was found by", async () => {
  const { chargeCard } = mockFunctions({ chargeCard: () => ({}) });
  const cards = [
    buildMemberCard(),
    buildMemberCard({ id: "card-2", cardNumber: "9940000000007777" }),
  ];
  const { pressButton } = await enterAmount("Charge", "18", { cards, searchToken: "7777" });
  await pressButton("Deduct 18.00 ₼");
  expect(chargeCard.mock.calls[0][0]).toMatchObject({ memberCardId: "card-2" });
});

describe("a refund", () => {
  test("is limited to what has not been refunded", async () => {
    const { pressButton } = await enterAmount(/^Bar/, "30.01", { transactions: [spend] });
    await pressButton("Refund");
    expect(screen.getByRole("alert")).toHaveTextContent("At most 30 ₼.");
  });

  test("names its payment", async () => {
    const { refundTransaction } = mockFunctions({ refundTransaction: () => ({}) });
    const { pressButton } = await enterAmount(/^Bar/, "30", { transactions: [spend] });
    await pressButton("Refund 30.00 ₼");
    expect(refundTransaction.mock.calls[0][0]).toMatchObject({
      transactionId: "transaction-1",
      amount: 3000,
    });
  });
});

describe("a reversal", () => {
  test("shows the resulting balance first", async () => {
    const { pressButton } = await renderMemberDetail({ transactions: [topUp] });
    await pressButton(/^Top-up/);
    expect(screen.getByText("320.50 ₼")).toBeOnTheScreen();
  });

  test("is disabled when the balance does not cover it", async () => {
    const cards = [buildMemberCard({ balance: 9999 })];
    const { pressButton } = await renderMemberDetail({ cards, transactions: [topUp] });
    await pressButton(/^Top-up/);
    expect(screen.getByRole("button", { name: "Reverse 100.00 ₼" })).toBeDisabled();
  });

  test("is not offered twice", async () => {
    await renderMemberDetail({ transactions: [{ ...topUp, isReversed: true }] });
    expect(screen.queryByRole("button", { name: /^Top-up/ })).toBeNull();
  });
});

test("issues a card with the typed number and the chosen gradient", async () => {
  const { issueCard } = mockFunctions({ issueCard: () => ({}) });
  const { user, pressButton } = await renderMemberDetail();
  await pressButton("New card");
  await user.press(screen.getByRole("radio", { name: "Violet" }));
  await user.paste(screen.getByLabelText("Card number"), "9940 0000 0000 0001");
  await pressButton("Issue card");
  expect(issueCard.mock.calls[0][0]).toMatchObject({
    userId: "leyla",
    cardNumber: "9940000000000001",
    gradientName: "violet",
  });
});

test("leaves a blank card number to the server", async () => {
  const { issueCard } = mockFunctions({ issueCard: () => ({}) });
  const { pressButton } = await renderMemberDetail({ cards: [] });
  await pressButton("New card");
  await pressButton("Issue card");
  expect(issueCard.mock.calls[0][0]).toMatchObject({ cardNumber: null, gradientName: "blue" });
});

test("blocks a card after a confirmation", async () => {
  const { setCardBlocked } = mockFunctions({ setCardBlocked: () => ({}) });
  const { pressButton } = await renderMemberDetail();
  await pressButton("Block");
  await pressButton("Block card");
  expect(setCardBlocked.mock.calls[0][0]).toMatchObject({ memberCardId: "card-1", blocked: true });
});

describe("a replacement", () => {
  const replaceBlockedCard = async (typedNumber) => {
    const { replaceCard } = mockFunctions({
      replaceCard: () => ({ cardNumber: "9940000000000001" }),
    });
    const { user, pressButton } = await renderMemberDetail({
      cards: [buildMemberCard({ blocked: true })],
    });
    await pressButton("Replace");
    await user.paste(screen.getByLabelText("Card number"), typedNumber);
    await pressButton("Replace card");
    return replaceCard.mock.calls[0][0];
  };

  test("sends the typed number", async () => {
    expect(await replaceBlockedCard("9940 0000 0000 0001")).toMatchObject({
      memberCardId: "card-1",
      cardNumber: "9940000000000001",
    });
  });

  test("shows the number that the server generated", async () => {
    await replaceBlockedCard("");
    expect(screen.getByText("9940 0000 0000 0001")).toBeOnTheScreen();
  });

  test("is not offered for a card that is not blocked", async () => {
    await renderMemberDetail();
    expect(screen.queryByRole("button", { name: "Replace" })).toBeNull();
  });
});

test("offers no top-up or charge on a blocked card", async () => {
  await renderMemberDetail({ cards: [buildMemberCard({ blocked: true })] });
  expect(screen.queryByRole("button", { name: /^(Top up|Charge)$/ })).toBeNull();
});

test("offers a restricted admin no top-up, reversal or refund", async () => {
  await renderMemberDetail({
    isRestricted: true,
    transactions: [topUp, { ...spend, id: "spend" }],
  });
  expect(screen.queryByRole("button", { name: /^(Top up|Top-up|Bar)/ })).toBeNull();
});
