import { render, screen, userEvent } from "@testing-library/react-native";
import SearchField from "./SearchField";

test("clears the query", async () => {
  const onChangeText = jest.fn();
  render(<SearchField placeholder="Name" value="Leyla" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole("button", { name: "Clear search" }));

  expect(onChangeText).toHaveBeenCalledWith("");
});
