import { getPartySizeError } from "./bookingRules.js";

const MAX_SUGGESTION_COUNT = 3;

/** A table within this share of the reference price counts as the same price. */
const PRICE_TOLERANCE = 0.25;

const getDistance = (first, second) =>
  Math.hypot(
    first.x + first.w / 2 - (second.x + second.w / 2),
    first.y + first.h / 2 - (second.y + second.h / 2),
  );

/** Returns sort keys, most significant first: price beyond the tolerance, hall, distance. */
const getRank = (table, referenceTable) => {
  const priceDifference = Math.abs(table.minSpend - referenceTable.minSpend);
  const isSameHall = table.hallId === referenceTable.hallId;
  return [
    Math.max(0, priceDifference - referenceTable.minSpend * PRICE_TOLERANCE),
    isSameHall ? 0 : 1,
    isSameHall ? getDistance(table, referenceTable) : priceDifference,
  ];
};

const compareRanks = (first, second) =>
  first.map((key, index) => key - second[index]).find((difference) => difference !== 0) ?? 0;

/** Returns up to three of `freeTables` that seat `guests`, the most like `referenceTable` first. */
export const suggestTables = ({ referenceTable, freeTables, guests, settings }) =>
  freeTables
    .filter(
      (table) => table.id !== referenceTable.id && !getPartySizeError({ guests, table, settings }),
    )
    .map((table) => ({ table, rank: getRank(table, referenceTable) }))
    .sort((first, second) => compareRanks(first.rank, second.rank))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ table }) => table);
