import { createSlice } from "@reduxjs/toolkit";

/** What mounted components ask for: `{ [requestId]: { key, name, params, isPaused } }`. */
const resourceRequestsSlice = createSlice({
  name: "resourceRequests",
  initialState: {},
  reducers: {
    resourceRequested: (state, { payload: { requestId, ...request } }) => {
      state[requestId] = request;
    },
    resourceReleased: (state, { payload: requestId }) => {
      delete state[requestId];
    },
  },
});

export const { resourceRequested, resourceReleased } = resourceRequestsSlice.actions;

export default resourceRequestsSlice.reducer;
