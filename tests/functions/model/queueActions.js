import { SLOT_MS } from "@khazri/domain/bookingRules";
import { doorHost } from "../support/clubFixture.js";
import { GUESTS, TABLE_IDS } from "./clubModel.js";

const removeWaitingEntry = (model, queueEntryId) => {
  model.waitingEntryIds = model.waitingEntryIds.filter((id) => id !== queueEntryId);
};

const createQueueEntryAction =
  (getTableId = () => null) =>
  (model, pick) => {
    const entry = pick(model.queueEntries);
    const data = { queueEntryId: entry?.id, tableId: getTableId(pick) };
    const applyResponse = ({ reservationId }) => {
      removeWaitingEntry(model, entry.id);
      if (reservationId && !model.reservations.some(({ id }) => id === reservationId)) {
        const startAt = model.now - (model.now % SLOT_MS);
        model.reservations.push({
          id: reservationId,
          owner: entry.owner,
          status: "seated",
          tableId: data.tableId,
          startAt,
          subtotal: 0,
        });
      }
    };
    return entry && { caller: doorHost, data, applyResponse };
  };

/** A ModelAction by function name. */
export const QUEUE_ACTIONS = {
  joinQueue: (model, pick) => {
    const owner = pick(GUESTS);
    const applyResponse = ({ queueEntryId: id }, storedState) => {
      model.queueEntries.push({ id, owner });
      // A guest whose call is running keeps it, and does not wait again.
      const isCalled = storedState.queueEntries.some(
        (entry) => entry.id === id && entry.state === "called",
      );
      if (!isCalled && !model.waitingEntryIds.includes(id)) {
        model.waitingEntryIds.push(id);
      }
    };
    return { caller: owner, data: { guestCount: 2 }, applyResponse };
  },
  leaveQueue: (model, pick) => {
    const entry = pick(model.queueEntries);
    return (
      entry && { caller: entry.owner, applyResponse: () => removeWaitingEntry(model, entry.id) }
    );
  },
  callQueueEntry: createQueueEntryAction(),
  removeQueueEntry: createQueueEntryAction(),
  admitQueueEntry: createQueueEntryAction((pick) => pick([null, ...TABLE_IDS])),
};
