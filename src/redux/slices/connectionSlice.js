import { createSlice } from "@reduxjs/toolkit";

const connectionSlice = createSlice({
  name: "connection",
  initialState: {
    /** "connecting" (only at launch), "online" or "offline". */
    status: "connecting",
    isReconnecting: false,
    reconnectCount: 0,
    isForeground: true,
    /** Server time minus device time, in milliseconds. */
    clockOffset: 0,
  },
  reducers: {
    connectionEstablished: (state) => {
      state.status = "online";
      state.isReconnecting = false;
    },
    connectionLost: (state) => {
      state.status = "offline";
      state.isReconnecting = false;
    },
    reconnectRequested: (state) => {
      state.reconnectCount += 1;
      state.isReconnecting = state.status === "offline";
    },
    foregroundChanged: (state, { payload }) => {
      state.isForeground = payload;
    },
    clockOffsetMeasured: (state, { payload }) => {
      state.clockOffset = payload;
    },
  },
});

export const {
  connectionEstablished,
  connectionLost,
  reconnectRequested,
  foregroundChanged,
  clockOffsetMeasured,
} = connectionSlice.actions;

export default connectionSlice.reducer;
