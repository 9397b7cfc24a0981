import { limit as limitTo, orderBy, where } from "firebase/firestore";
import callFunction from "../callFunction";
import { buildQuery, fetchQuery, watchQuery } from "../firestoreReads";
import { MAX_LIST_LENGTH } from "../queryLimits";
import startPolling from "../startPolling";

const FLOOR_POLL_INTERVAL_MS = 30000;
const MAX_UPCOMING_AVAILABILITY_COUNT = 5000;

const buildTablesQuery = () => buildQuery("tables", limitTo(MAX_LIST_LENGTH));

const buildAvailabilityQuery = (businessDate) =>
  buildQuery(
    "tableAvailability",
    where("businessDate", "==", businessDate),
    limitTo(MAX_LIST_LENGTH),
  );

const fetchFloor = async (businessDate) => {
  const [tables, availability] = await Promise.all([
    fetchQuery(buildTablesQuery()),
    fetchQuery(buildAvailabilityQuery(businessDate)),
  ]);
  return { tables, availability };
};

export const pollFloor = ({ businessDate }, observer) =>
  startPolling(() => fetchFloor(businessDate), FLOOR_POLL_INTERVAL_MS, observer);

export const watchHalls = (_params, observer) =>
  watchQuery(buildQuery("halls", orderBy("sortOrder"), limitTo(MAX_LIST_LENGTH)), observer);

export const watchMapFeatures = (_params, observer) =>
  watchQuery(buildQuery("mapFeatures", limitTo(MAX_LIST_LENGTH)), observer);

export const watchTables = (_params, observer) => watchQuery(buildTablesQuery(), observer);

export const watchTableAvailability = ({ businessDate }, observer) =>
  watchQuery(buildAvailabilityQuery(businessDate), observer);

export const watchUpcomingAvailability = ({ firstDate }, observer) =>
  watchQuery(
    buildQuery(
      "tableAvailability",
      where("businessDate", ">=", firstDate),
      orderBy("businessDate"),
      limitTo(MAX_UPCOMING_AVAILABILITY_COUNT),
    ),
    observer,
  );

export const holdTable = (request) => callFunction("holdTable", request);
export const releaseTableHold = (request) => callFunction("releaseTableHold", request);
export const setTableBlocked = (request) => callFunction("setTableBlocked", request);
export const updateTable = (request) => callFunction("updateTable", request);
