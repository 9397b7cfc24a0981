import { createSlice } from "@reduxjs/toolkit";

const notificationsSlice = createSlice({ name: "notifications", initialState: {}, reducers: {} });

export default notificationsSlice.reducer;
