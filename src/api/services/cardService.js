import { limit as limitTo, orderBy, where } from "firebase/firestore";
import callFunction from "../callFunction";
import { buildQuery, watchQuery } from "../firestoreReads";
import { MAX_LIST_LENGTH, PAGE_SIZE } from "../queryLimits";

const comparePrimaryFirst = (first, second) =>
  Number(Boolean(second.isPrimary)) - Number(Boolean(first.isPrimary)) ||
  first.purchasedAt - second.purchasedAt;

export const watchMemberCards = ({ userId }, { onData, onError }) =>
  watchQuery(buildQuery("memberCards", where("userId", "==", userId), limitTo(MAX_LIST_LENGTH)), {
    onData: (memberCards) => onData(memberCards.sort(comparePrimaryFirst)),
    onError,
  });

export const watchTransactions = ({ userId, cardId, limit = PAGE_SIZE }, observer) =>
  watchQuery(
    buildQuery(
      "transactions",
      where("userId", "==", userId),
      ...(cardId ? [where("cardId", "==", cardId)] : []),
      orderBy("at", "desc"),
      limitTo(limit),
    ),
    observer,
  );

export const issueCard = (request) => callFunction("issueCard", request);
export const replaceCard = (request) => callFunction("replaceCard", request);
export const setCardBlocked = (request) => callFunction("setCardBlocked", request);
export const topUpCard = (request) => callFunction("topUpCard", request);
export const reverseTopUp = (request) => callFunction("reverseTopUp", request);
export const chargeCard = (request) => callFunction("chargeCard", request);
export const refundTransaction = (request) => callFunction("refundTransaction", request);
export const resolveTransaction = (request) => callFunction("resolveTransaction", request);
