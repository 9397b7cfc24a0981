import { createSlice, isAnyOf, original } from "@reduxjs/toolkit";
import reuseUnchanged from "@utils/reuseUnchanged";
import { connectionEstablished, reconnectRequested } from "./connectionSlice";

/**
 * Server data by resource key: `{ data, errorKind, isSynced }`.
 * `isSynced` is false for data that comes from the offline cache.
 */
const resourcesSlice = createSlice({
  name: "resources",
  initialState: {},
  reducers: {
    resourceReceived: (state, { payload: { key, data } }) => {
      state[key] = reuseUnchanged(original(state)[key], { data, isSynced: true });
    },
    resourceFailed: (state, { payload: { key, errorKind } }) => {
      state[key] = { ...state[key], errorKind };
    },
    resourcesDiscarded: (state, { payload: keys }) => {
      for (const key of keys) {
        delete state[key];
      }
    },
    preferencesChanged: (state, { payload }) => {
      if (state.profile?.data) {
        Object.assign(state.profile.data, payload);
      }
    },
  },
  extraReducers: (builder) => {
    // A failed subscription restarts once its error is cleared.
    builder.addMatcher(isAnyOf(reconnectRequested, connectionEstablished), (state) => {
      for (const resource of Object.values(state)) {
        delete resource.errorKind;
      }
    });
  },
});

export const { resourceReceived, resourceFailed, resourcesDiscarded, preferencesChanged } =
  resourcesSlice.actions;

export default resourcesSlice.reducer;
