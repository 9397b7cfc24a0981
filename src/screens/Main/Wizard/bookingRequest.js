import { priceOrderLines, toRequestedLines } from "@khazri/domain/orderLines";
import { calculateTotals } from "@khazri/domain/totals";

/** Prices the draft's order from the live menu. Items that have sold out are left off the bill. */
export const priceDraft = (draft, { menuItems, settings: { serviceChargePct } }) => {
  const { quantities, serviceChargeCancelled, discount, serverBill } = draft;
  const { orderLines, unavailableItemIds } = priceOrderLines({
    requestedLines: Object.entries(quantities).map(([menuItemId, qty]) => ({ menuItemId, qty })),
    menuItems,
  });
  const terms = { orderLines, serviceChargePct, serviceChargeCancelled, discount };
  return {
    bill: serverBill ?? { ...terms, ...calculateTotals(terms) },
    soldOutItems: menuItems.filter(({ id }) => unavailableItemIds.includes(id)),
  };
};

export const listUsableCards = (cards) => cards.filter((card) => !card.blocked);

/** Returns the chosen one of the user's cards, else their primary one; never a blocked card. */
export const getOwnCard = ({ ownCardId }, cards) => {
  const usableCards = listUsableCards(cards);
  return (
    usableCards.find((card) => card.id === ownCardId) ??
    usableCards.find((card) => card.isPrimary) ??
    usableCards[0]
  );
};

/** Returns the name for the receipt and the request's fields that say whose reservation it is. */
export const getParty = (draft, { profile, cards }) => {
  const { partyKind, member, nonMember } = draft;
  if (partyKind === "member" && member) {
    return { name: member.displayName, fields: { memberCardId: member.memberCardId } };
  }
  if (partyKind === "nonMember" && nonMember) {
    return { name: nonMember.guestName, fields: nonMember };
  }
  return { name: profile.displayName, fields: { memberCardId: getOwnCard(draft, cards)?.id } };
};

export const buildBookingRequest = ({ draft, bill, party }) => ({
  tableId: draft.table.id,
  startAt: draft.startAt,
  guests: draft.guests,
  note: draft.note,
  ...party.fields,
  orderLines: toRequestedLines(bill.orderLines),
  serviceChargeCancelled: bill.serviceChargeCancelled,
  discount: bill.discount,
  expectedTotal: bill.total,
});
