import { getQueueEntryState } from "@khazri/domain/queueRules";

const createSection = (state, entries) =>
  entries.length === 0
    ? []
    : [
        { key: state, type: "heading", state, count: entries.length },
        ...entries.map((entry, index) => ({
          key: entry.id,
          type: "entry",
          state,
          entry,
          position: index + 1,
        })),
      ];

/** Returns the entries by their state at `now`; the waiting ones in `waitingEntryIds` order. */
export const groupQueueEntries = ({ entries, waitingEntryIds, now }) => {
  const filterByState = (state) =>
    entries.filter((entry) => getQueueEntryState(entry, now) === state);
  const waitingEntriesById = new Map(filterByState("waiting").map((entry) => [entry.id, entry]));

  return {
    called: filterByState("called").sort((first, second) => first.calledAt - second.calledAt),
    // The two listeners answer separately, so an id can briefly lack a waiting entry.
    waiting: waitingEntryIds.map((id) => waitingEntriesById.get(id)).filter(Boolean),
    expired: filterByState("expired").reverse(),
    admitted: filterByState("admitted"),
  };
};

/** Returns the list's rows: a heading, then its entries, for each group that staff can act on. */
export const listQueueRows = (groups) =>
  ["called", "waiting", "expired"].flatMap((state) => createSection(state, groups[state]));
