import { createSlice } from "@reduxjs/toolkit";

/** Choices that belong to the phone and outlast a sign-out. */
const deviceSlice = createSlice({
  name: "device",
  initialState: { language: null, rememberMe: true },
  reducers: {
    languageChosen: (state, { payload }) => {
      state.language = payload;
    },
    rememberMeChosen: (state, { payload }) => {
      state.rememberMe = payload;
    },
  },
});

export const { languageChosen, rememberMeChosen } = deviceSlice.actions;

export default deviceSlice.reducer;
