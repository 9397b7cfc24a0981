import { View } from "react-native";
import { renderWithTextCheck } from "./renderWithTextCheck";

test("reports a string outside Text", () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  renderWithTextCheck(<View>{0}</View>);
  expect(logError).toHaveBeenCalledWith('The string "0" is a child of View, not of Text.');
});
