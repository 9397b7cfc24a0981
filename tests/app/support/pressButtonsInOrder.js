import { screen } from "@testing-library/react-native";
import { advanceTime, SHEET_ANIMATION_MS } from "./renderScreen";

/** Presses each named button in turn, letting a sheet open or close after each. */
export const pressButtonsInOrder = async (user, names) => {
  for (const name of names) {
    await user.press(screen.getByRole("button", { name }));
    await advanceTime(SHEET_ANIMATION_MS);
  }
};
