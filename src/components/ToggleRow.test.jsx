import { render, screen, userEvent } from "@testing-library/react-native";
import ToggleRow from "./ToggleRow";

test("is a checked switch when on", () => {
  render(<ToggleRow label="Remember me" value onChange={jest.fn()} />);

  expect(screen.getByRole("switch", { name: "Remember me" })).toBeChecked();
});

test("reports the opposite value when its text is pressed", async () => {
  const onChange = jest.fn();
  render(<ToggleRow label="Remember me" value onChange={onChange} />);

  await userEvent.press(screen.getByText("Remember me"));

  expect(onChange).toHaveBeenCalledWith(false);
});
