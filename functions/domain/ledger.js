import { createTextSchema } from "./fieldSchemas.js";

const SIGN_BY_TYPE = { topup: 1, refund: 1, spend: -1, topupReversal: -1 };

export const transactionDescriptionSchema = createTextSchema(120);

/** Returns the change that a transaction makes to its card's balance, in qəpik. */
export const getSignedAmount = ({ type, amount }) => SIGN_BY_TYPE[type] * amount;

/** Returns the part of a spend that has not been refunded; 0 for every other type. */
export const getRefundableAmount = ({ type, amount, refundedAmount = 0 }) =>
  type === "spend" ? amount - refundedAmount : 0;

export const isReversibleTopUp = ({ type, isReversed }) => type === "topup" && !isReversed;
