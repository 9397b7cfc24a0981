import { configureStore } from "@reduxjs/toolkit";
import rootReducer from "@redux/rootReducer";
import { connectionEstablished, connectionLost } from "@redux/slices/connectionSlice";
import { resourceFailed, resourceReceived } from "@redux/slices/resourcesSlice";
import { signedIn } from "@redux/slices/sessionSlice";
import {
  buildHall,
  buildMenuItem,
  buildProfile,
  buildSettings,
  buildTable,
  buildVenue,
  NOW,
} from "./builders";

/** Values of `resources` for a resource that has not answered yet, and for one that has failed. */
export const LOADING = Symbol("loading");
export const FAILED = Symbol("failed");

/** A guest with no cards and no reservations, in a club with one table. */
const buildResidentResources = () => ({
  venue: buildVenue(),
  reservationSettings: buildSettings(),
  profile: buildProfile(),
  profilePhoto: null,
  memberCards: [],
  transactions: [],
  announcements: [],
  activeReservations: [],
  pastReservations: [],
  latestQueueEntry: null,
  halls: [buildHall()],
  mapFeatures: [],
  tables: [buildTable()],
  menuItems: [buildMenuItem()],
});

export const createResourceAction = (key, data) =>
  data === FAILED
    ? resourceFailed({ key, errorKind: "unexpected" })
    : resourceReceived({ key, data });

/**
 * Returns the real store with no listeners. The user is `resources.profile`.
 *
 * @param {object} [options.resources] Data by resource key (see getResourceKey), LOADING or FAILED.
 */
export const createTestStore = ({ resources, isSignedIn = true, isOffline = false } = {}) => {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { flushCache: async () => {} } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const defaultResources = isSignedIn ? buildResidentResources() : { venue: buildVenue() };
  const allResources = { ...defaultResources, ...resources };
  if (isSignedIn) {
    const { id = "leyla", role = "guest" } = allResources.profile;
    store.dispatch(signedIn({ userId: id, roleClaim: role, signedInAt: NOW }));
  }
  store.dispatch(isOffline ? connectionLost() : connectionEstablished());
  for (const [key, data] of Object.entries(allResources)) {
    if (data !== LOADING) {
      store.dispatch(createResourceAction(key, data));
    }
  }
  return store;
};
