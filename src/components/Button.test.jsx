import { render, screen, userEvent } from "@testing-library/react-native";
import Button from "./Button";

const pressButton = async (props) => {
  const onPress = jest.fn();
  render(<Button label="Reserve" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole("button", { name: "Reserve" }));
  return onPress;
};

test("reports a press", async () => {
  expect(await pressButton()).toHaveBeenCalledTimes(1);
});

test("ignores a press while disabled", async () => {
  expect(await pressButton({ isDisabled: true })).not.toHaveBeenCalled();
});

test("ignores a press while busy", async () => {
  expect(await pressButton({ isBusy: true })).not.toHaveBeenCalled();
});

test("tells screen readers that it is busy", () => {
  render(<Button label="Reserve" isBusy />);

  expect(screen.getByRole("button", { name: "Reserve" })).toBeBusy();
});
