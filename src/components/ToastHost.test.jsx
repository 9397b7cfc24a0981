import { act, render, screen } from "@testing-library/react-native";
import { presentToast } from "@utils/toast";
import Sheet from "./Sheet";
import ToastHost from "./ToastHost";

jest.useFakeTimers();

const HostWithSheet = ({ isSheetVisible }) => (
  <>
    <ToastHost />
    <Sheet isVisible={isSheetVisible} title="Top up" onClose={jest.fn()} />
  </>
);

test("shows a presented message", () => {
  render(<ToastHost />);

  act(() => presentToast({ message: "Saved" }));

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("keeps a message after the sheet that showed it closes", () => {
  render(<HostWithSheet isSheetVisible />);

  act(() => presentToast({ message: "Saved" }));
  screen.rerender(<HostWithSheet isSheetVisible={false} />);

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});
