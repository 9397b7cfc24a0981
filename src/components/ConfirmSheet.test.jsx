import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import ConfirmSheet from "./ConfirmSheet";

jest.useFakeTimers();

const renderSheet = (props) => {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(<ConfirmSheet isVisible title="Leave?" confirmLabel="Leave" {...handlers} {...props} />);
  return handlers;
};

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

test("confirms from its main button", () => {
  const { onConfirm } = renderSheet();

  fireEvent.press(screen.getByRole("button", { name: "Leave" }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test("closes on Android's back button", () => {
  const { onClose } = renderSheet();

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("stays open on Android's back button while busy", () => {
  const { onClose } = renderSheet({ isBusy: true });

  pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
});

test("shows a failure inside the sheet", () => {
  renderSheet({ error: "No connection." });

  expect(screen.getByRole("alert")).toHaveTextContent("No connection.");
});
