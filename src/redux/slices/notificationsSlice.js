import { createSlice } from "@reduxjs/toolkit";

const notificationsSlice = createSlice({
  name: "notifications",
  initialState: {
    isPromptDismissed: false,
    /** The system permission as last read. It is not restored from the offline cache. */
    permission: undefined,
  },
  reducers: {
    promptDismissed: (state) => {
      state.isPromptDismissed = true;
    },
    permissionRead: (state, { payload }) => {
      state.permission = payload;
    },
  },
});

export const { promptDismissed, permissionRead } = notificationsSlice.actions;

export default notificationsSlice.reducer;
