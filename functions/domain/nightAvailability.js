import { getMaxPartySize } from "./bookingRules.js";
import { getAvailabilityId, getTableStatus } from "./tableStatus.js";

/** A night is nearly full when at most this share of the fitting tables is free. */
const NEARLY_FULL_RATIO = 0.2;

/**
 * @typedef {object} Night
 * @property {string} businessDate
 * @property {"open" | "nearlyFull" | "full" | "closed"} state
 * @property {number} freeCount Free tables that seat the party; 0 on a closed night.
 */

const getOccupancyState = (freeCount, tableCount) => {
  if (freeCount === 0) {
    return "full";
  }
  return freeCount <= tableCount * NEARLY_FULL_RATIO ? "nearlyFull" : "open";
};

/**
 * @param {object[]} parameters.availability The `tableAvailability` documents of `businessDates`.
 * @returns {Night[]} In the order of `businessDates`.
 */
export const listNights = ({
  businessDates,
  tables,
  availability,
  settings,
  now,
  partySize = 1,
  ownHoldId,
}) => {
  const availabilityById = new Map(availability.map((document) => [document.id, document]));
  const fittingTables = tables.filter((table) => getMaxPartySize(table, settings) >= partySize);

  const isFree = (table, businessDate) => {
    const document = availabilityById.get(getAvailabilityId(businessDate, table.id));
    return getTableStatus({ table, availability: document, now, ownHoldId }) === "free";
  };

  return businessDates.map((businessDate) => {
    if (settings.closedDates.includes(businessDate)) {
      return { businessDate, state: "closed", freeCount: 0 };
    }
    const freeCount = fittingTables.filter((table) => isFree(table, businessDate)).length;
    return { businessDate, state: getOccupancyState(freeCount, fittingTables.length), freeCount };
  });
};

/** Returns the nights with a free table: those after `businessDate` first, then earlier ones. */
export const listAlternativeNights = (nights, businessDate) => {
  const nightsWithTable = nights.filter((night) => night.freeCount > 0);
  return [
    ...nightsWithTable.filter((night) => night.businessDate > businessDate),
    ...nightsWithTable.filter((night) => night.businessDate < businessDate).reverse(),
  ];
};
