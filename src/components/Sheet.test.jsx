import { render, screen, userEvent } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { advanceTime, SHEET_ANIMATION_MS } from "@tests/app/support/renderScreen";
import Button from "./Button";
import Sheet from "./Sheet";

const renderClosingSheet = async (props) => {
  const sheetProps = { title: "Top up", onClose: jest.fn(), ...props };
  render(<Sheet isVisible {...sheetProps} />);
  await advanceTime(SHEET_ANIMATION_MS);
  screen.rerender(<Sheet isVisible={false} {...sheetProps} />);
};

afterEach(() => jest.replaceProperty(Platform, "OS", "ios"));

test.each(["android", "ios"])("reports once that it is hidden on %s", async (os) => {
  jest.replaceProperty(Platform, "OS", os);
  const onHidden = jest.fn();
  await renderClosingSheet({ onHidden });
  await advanceTime(SHEET_ANIMATION_MS);
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test("waits for the native dismissal on iOS", async () => {
  const onHidden = jest.fn();
  await renderClosingSheet({ onHidden });
  expect(screen.UNSAFE_getByType(Modal).props.onDismiss).toBe(onHidden);
});

test("ignores a press while it slides out", async () => {
  const onPress = jest.fn();
  await renderClosingSheet({ footer: <Button label="Confirm" onPress={onPress} /> });
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(screen.getByRole("button", { name: "Confirm" }));
  expect(onPress).not.toHaveBeenCalled();
});
