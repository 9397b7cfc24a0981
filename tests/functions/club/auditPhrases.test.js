import * as operations from "../../../functions/src/operations.js";
import summaryMessages from "../../../src/i18n/messages/summary.json";

const READ_ONLY_OPERATIONS = ["findMemberByCard"];

/** A member's operations that are audited when an admin calls them. */
const SHARED_OPERATIONS = [
  "cancelReservation",
  "changeArrivalTime",
  "createReservation",
  "updateGuestCount",
  "updatePreOrder",
];

test("the night summary has a phrase for every audited operation", () => {
  const adminOperations = Object.keys(operations).filter(
    (name) =>
      ["admin", "manager"].includes(operations[name].access) &&
      !READ_ONLY_OPERATIONS.includes(name),
  );
  const missingPhrases = [...adminOperations, ...SHARED_OPERATIONS].filter(
    (name) => !summaryMessages.en.actions[name],
  );
  expect(missingPhrases).toEqual([]);
});
