import { getPartySizeError } from "@khazri/domain/bookingRules";
import { getTableStatus } from "@khazri/domain/tableStatus";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import compareLabels from "@utils/compareLabels";

const compareBestFitFirst = (first, second) =>
  first.seats - second.seats ||
  first.minSpend - second.minSpend ||
  compareLabels(first.label, second.label);

/** Returns, as a resource, the free tables that seat `entry`'s party, each with its `hall`. */
const useFittingTables = ({ businessDate, guestCount }) => {
  const now = useNow();
  const resources = [
    useResource("tables"),
    useResource("halls"),
    useResource("tableAvailability", { businessDate }),
    useResource("reservationSettings"),
  ];
  const unreadyResource = resources.find(({ status }) => status !== "ready");
  if (unreadyResource) {
    return unreadyResource;
  }

  const [tables, halls, availabilityDocuments, settings] = resources.map(({ data }) => data);
  const availabilityByTableId = new Map(availabilityDocuments.map((item) => [item.tableId, item]));
  const isFree = (table) =>
    getTableStatus({ table, availability: availabilityByTableId.get(table.id), now }) === "free";
  const data = tables
    .filter((table) => isFree(table) && !getPartySizeError({ guests: guestCount, table, settings }))
    .sort(compareBestFitFirst)
    .map((table) => ({ ...table, hall: halls.find(({ id }) => id === table.hallId) }));
  return { status: "ready", data };
};

export default useFittingTables;
