import { render, screen, userEvent } from "@testing-library/react-native";
import SegmentedControl from "./SegmentedControl";

const OPTIONS = [
  { value: "active", label: "Active" },
  { value: "past", label: "Past" },
];

test("marks only the current option as selected", () => {
  render(<SegmentedControl options={OPTIONS} value="past" onChange={jest.fn()} />);

  expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Past");
});

test("reports the value of the pressed option", async () => {
  const onChange = jest.fn();
  render(<SegmentedControl options={OPTIONS} value="active" onChange={onChange} />);

  await userEvent.press(screen.getByRole("tab", { name: "Past" }));

  expect(onChange).toHaveBeenCalledWith("past");
});
