import { manager } from "../support/clubFixture.js";
import { CARD_IDS } from "./clubModel.js";

const AMOUNTS = [1, 4015, 9999, 30000];

const createPaymentAction = (sign, listName) => (model, pick) => {
  const data = { memberCardId: pick(CARD_IDS), amount: pick(AMOUNTS) };
  const applyResponse = ({ transactionId }) => {
    model.balances[data.memberCardId] += sign * data.amount;
    model[listName].push({ transactionId, ...data });
  };
  return { caller: manager, data, applyResponse };
};

/** A ModelAction by function name. */
export const CARD_ACTIONS = {
  topUpCard: createPaymentAction(1, "topUps"),
  chargeCard: createPaymentAction(-1, "spends"),
  reverseTopUp: (model, pick) => {
    const topUp = pick(model.topUps);
    const applyResponse = () => {
      model.balances[topUp.memberCardId] -= topUp.isReversed ? 0 : topUp.amount;
      topUp.isReversed = true;
    };
    return topUp && { caller: manager, data: topUp, applyResponse };
  },
  refundTransaction: (model, pick) => {
    const spend = pick(model.spends);
    const amount = pick(AMOUNTS);
    const applyResponse = () => {
      model.balances[spend.memberCardId] += amount;
    };
    return spend && { caller: manager, data: { ...spend, amount }, applyResponse };
  },
};
