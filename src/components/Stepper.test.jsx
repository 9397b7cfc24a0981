import { render, screen, userEvent } from "@testing-library/react-native";
import Stepper from "./Stepper";

const renderStepper = (props) => {
  const onChange = jest.fn();
  render(<Stepper label="Guests" min={1} max={6} onChange={onChange} {...props} />);
  return onChange;
};

test("increases by one", async () => {
  const onChange = renderStepper({ value: 2 });

  await userEvent.press(screen.getByRole("button", { name: "Increase: Guests" }));

  expect(onChange).toHaveBeenCalledWith(3);
});

test("stops a large step at the minimum", async () => {
  const onChange = renderStepper({ value: 3, step: 5 });

  await userEvent.press(screen.getByRole("button", { name: "Decrease: Guests" }));

  expect(onChange).toHaveBeenCalledWith(1);
});

test.each([
  ["Decrease: Guests", 1],
  ["Increase: Guests", 6],
])("disables %s at the limit %d", (name, value) => {
  renderStepper({ value });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("has no minus button when compact and at zero", () => {
  renderStepper({ variant: "compact", min: 0, value: 0 });

  expect(screen.queryByRole("button", { name: "Decrease: Guests" })).toBeNull();
});
