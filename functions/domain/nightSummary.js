const sumField = (documents, fieldName) =>
  documents.reduce((sum, document) => sum + (document[fieldName] ?? 0), 0);

/**
 * Summarizes the reservations and transactions of one business date. Amounts are qəpik.
 * `partyCount` and `guestCount` cover the parties that arrived; `expectedPartyCount` the rest.
 */
export const calculateNightSummary = ({ reservations, transactions }) => {
  const filterByStatus = (...statuses) =>
    reservations.filter(({ status }) => statuses.includes(status));
  const filterByType = (type) => transactions.filter((transaction) => transaction.type === type);

  const arrivedReservations = filterByStatus("seated", "billCompleted");
  const openBills = filterByStatus("seated");
  const completedBills = filterByStatus("billCompleted");
  // A spend with a reservationId is already counted in that bill's cardAmount.
  const barCharges = filterByType("spend").filter(({ reservationId }) => !reservationId);

  const cardAmount = sumField(completedBills, "cardAmount");
  const tillAmount = sumField(completedBills, "tillAmount");
  const barChargeAmount = sumField(barCharges, "amount");
  const refundAmount = sumField(filterByType("refund"), "amount");

  return {
    partyCount: arrivedReservations.length,
    guestCount: sumField(arrivedReservations, "guests"),
    expectedPartyCount: filterByStatus("pending", "confirmed").length,
    noShowCount: filterByStatus("noShow").length,
    cancelledCount: filterByStatus("cancelled").length,
    openBillCount: openBills.length,
    openBillAmount: sumField(openBills, "total"),
    cardAmount,
    tillAmount,
    barChargeAmount,
    refundAmount,
    // A top-up is a prepayment: it becomes takings when it is spent.
    takingsAmount: cardAmount + tillAmount + barChargeAmount - refundAmount,
    topUpAmount:
      sumField(filterByType("topup"), "amount") - sumField(filterByType("topupReversal"), "amount"),
  };
};
