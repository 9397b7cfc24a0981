import { limit as limitTo, orderBy } from "firebase/firestore";
import { applySettingsDefaults } from "@khazri/domain/settings";
import callFunction from "../callFunction";
import { buildQuery, watchDocument, watchQuery } from "../firestoreReads";
import { MAX_LIST_LENGTH } from "../queryLimits";

export const watchVenue = (_params, observer) => watchDocument("settings/venue", observer);

export const watchReservationSettings = (_params, { onData, onError }) =>
  watchDocument("settings/reservation", {
    onData: (storedSettings) => onData(applySettingsDefaults(storedSettings)),
    onError,
  });

export const watchMenuItems = (_params, observer) =>
  watchQuery(buildQuery("menuItems", orderBy("sortOrder"), limitTo(MAX_LIST_LENGTH)), observer);

export const updateReservationSettings = (request) =>
  callFunction("updateReservationSettings", request);
export const saveMenuItem = (request) => callFunction("saveMenuItem", request);
export const setMenuItemAvailability = (request) =>
  callFunction("setMenuItemAvailability", request);
