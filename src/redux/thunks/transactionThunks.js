import { nanoid } from "@reduxjs/toolkit";
import { chargeCard, refundTransaction, topUpCard } from "@api/services/cardService";
import {
  transactionResolved,
  transactionResponseLost,
  transactionSubmitted,
} from "../slices/pendingTransactionsSlice";

const SERVICES_BY_TYPE = { topup: topUpCard, spend: chargeCard, refund: refundTransaction };

/**
 * Sends `request` for a card of the member `userId`, under a new id that is written to the device
 * first and stays there while the outcome is unknown. Rejects with the service's ApiError.
 */
export const submitTransaction =
  ({ userId, type, request, submittedAt }) =>
  async (dispatch, _getState, { flushCache }) => {
    const clientRequestId = nanoid();
    const { amount } = request;
    dispatch(transactionSubmitted({ userId, clientRequestId, type, amount, submittedAt }));
    await flushCache();
    try {
      await SERVICES_BY_TYPE[type]({ ...request, clientRequestId });
      dispatch(transactionResolved(userId));
    } catch (error) {
      dispatch(
        error.isOutcomeUnknown ? transactionResponseLost(userId) : transactionResolved(userId),
      );
      throw error;
    }
  };
