import { toBakuWallClock } from "@khazri/domain/businessDate";
import { formatMoney } from "@khazri/domain/money";

const describeCard = ({ cardNumber, balance, purchasedAt }) =>
  [
    `  card ${cardNumber}`,
    formatMoney(balance, "en"),
    purchasedAt !== null && `purchased ${toBakuWallClock(purchasedAt).format("YYYY-MM-DD")}`,
  ]
    .filter(Boolean)
    .join(", ");

/** Returns a member of the file as it was understood, with one more line for each card. */
export const describeMember = ({ displayName, phone, username, cards }) =>
  [[displayName, phone, username].filter(Boolean).join(", "), ...cards.map(describeCard)].join(
    "\n",
  );

export const summarizeImport = (members, plans) => {
  const newMemberCount = plans.filter(({ isNew }) => isNew).length;
  const newCards = plans.flatMap((plan) => plan.newCards);
  const cardCount = members.flatMap(({ cards }) => cards).length;
  const openingBalance = newCards.reduce((sum, { balance }) => sum + balance, 0);
  return [
    `Members: ${newMemberCount} new, ${members.length - newMemberCount} already stored`,
    `Cards: ${newCards.length} new, ${cardCount - newCards.length} already stored`,
    `Opening balances of the new cards: ${formatMoney(openingBalance, "en")}`,
  ].join("\n");
};
