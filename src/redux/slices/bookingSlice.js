import { createSlice } from "@reduxjs/toolkit";

const bookingSlice = createSlice({ name: "booking", initialState: {}, reducers: {} });

export default bookingSlice.reducer;
