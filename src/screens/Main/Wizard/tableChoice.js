import { getTableConflictError, getTableStatus } from "@khazri/domain/tableStatus";
import { suggestTables } from "@khazri/domain/tableSuggestions";
import { getCorrectionStep } from "./wizardSteps";

export const isSameTarget = (target, draft) =>
  target?.businessDate === draft.businessDate && target.tableId === draft.table?.id;

/** Until a hold's reply arrives, the hold that appears on its table is taken to be the user's. */
const getOwnHoldId = (availability, { hold, unconfirmedTarget }) => {
  const unconfirmedHold = availability.find(
    ({ businessDate, tableId }) =>
      businessDate === unconfirmedTarget?.businessDate && tableId === unconfirmedTarget.tableId,
  );
  return unconfirmedHold?.holdId ?? hold?.holdId;
};

/**
 * Describes the draft's table on the draft's night, from the live data in `club`.
 * `isLost` means that this user cannot book it; a refusal counts before the listener catches up.
 */
export const describeTableChoice = ({ draft, club, tableHold, now, isAdmin }) => {
  const availability = club.availability.filter(
    ({ businessDate }) => businessDate === draft.businessDate,
  );
  const availabilityByTableId = new Map(availability.map((item) => [item.tableId, item]));
  const ownHoldId = getOwnHoldId(club.availability, tableHold);
  const getStatus = (table) =>
    getTableStatus({ table, availability: availabilityByTableId.get(table.id), now, ownHoldId });

  if (!draft.table) {
    return { availability, ownHoldId, table: null, isLost: false, listSuggestions: () => [] };
  }
  const liveTable = club.tables.find(({ id }) => id === draft.table.id);
  const table = liveTable ?? draft.table;
  const status = liveTable ? getStatus(liveTable) : "unavailable";
  const wasRefused = getCorrectionStep(draft.refusal?.errorCode) === "table";
  return {
    availability,
    ownHoldId,
    table,
    hall: club.halls.find(({ id }) => id === table.hallId) ?? { name: "" },
    status,
    isLost: wasRefused || !liveTable || getTableConflictError(status, isAdmin) !== null,
    // Ranking every table is deferred to the few states that offer another one.
    listSuggestions: () =>
      suggestTables({
        referenceTable: table,
        freeTables: club.tables.filter((item) => getStatus(item) === "free"),
        guests: draft.guests,
        settings: club.settings,
      }),
  };
};
