import summaryMessages from "../../../src/i18n/messages/summary.json";
import { isAdminWrite, listOperationCases } from "../guards/operationCases.js";

/** A member's operations that are audited when an admin calls them. */
const SHARED_OPERATIONS = [
  "cancelReservation",
  "changeArrivalTime",
  "createReservation",
  "updateGuestCount",
  "updatePreOrder",
];

test("the night summary has a phrase for every audited operation", () => {
  const adminOperations = listOperationCases()
    .filter(isAdminWrite)
    .map(({ name }) => name);
  const missingPhrases = [...adminOperations, ...SHARED_OPERATIONS].filter(
    (name) => !summaryMessages.en.actions[name],
  );
  expect(missingPhrases).toEqual([]);
});
