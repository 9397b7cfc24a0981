export { refundTransaction, reverseTopUp } from "./corrections.js";
export { issueCard } from "./issueCard.js";
export { chargeCard, topUpCard } from "./payments.js";
export { replaceCard } from "./replaceCard.js";
export { resolveTransaction } from "./resolveTransaction.js";
export { setCardBlocked } from "./setCardBlocked.js";
