import { screen } from "@testing-library/react-native";
import { buildSettings, NOW, parseBakuTime } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import ArrivalTimePicker from "./ArrivalTimePicker";

const renderPicker = async (props) => {
  const onChange = jest.fn();
  const { user } = await renderScreen(() => (
    <ArrivalTimePicker
      businessDate="2027-01-16"
      settings={buildSettings()}
      now={NOW}
      onChange={onChange}
      {...props}
    />
  ));
  return { user, onChange };
};

const queryButton = (name) => screen.queryByRole("button", { name });

test("offers a guest 12 slots", async () => {
  await renderPicker();
  expect(screen.getAllByLabelText(/^\d\d:\d\d$/)).toHaveLength(12);
});

test("names both calendar days of the night", async () => {
  await renderPicker();
  expect(screen.getByText("SATURDAY EVENING")).toBeOnTheScreen();
  expect(screen.getByText("AFTER MIDNIGHT · SUNDAY 17 JAN")).toBeOnTheScreen();
});

test("reports a slot after midnight on the next calendar day", async () => {
  const { user, onChange } = await renderPicker();
  await user.press(queryButton("00:30"));
  expect(onChange).toHaveBeenCalledWith(parseBakuTime("2027-01-17 00:30"));
});

test("tells a guest why a slot after closing is refused", async () => {
  const { user, onChange } = await renderPicker();
  await user.press(queryButton("05:00, closed"));
  expect(screen.getByText(/The club is closed at 05:00/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test("accepts a slot after closing from an admin", async () => {
  const { user, onChange } = await renderPicker({ isAdmin: true });
  await user.press(queryButton("05:00"));
  expect(onChange).toHaveBeenCalledWith(parseBakuTime("2027-01-17 05:00"));
});

test("expands an admin's slots before opening on request", async () => {
  const { user } = await renderPicker({ isAdmin: true });
  expect(queryButton("18:00")).toBeNull();
  await user.press(queryButton("Show times before opening"));
  expect(queryButton("18:00")).toBeOnTheScreen();
});

test("shows a selected slot before opening at once", async () => {
  await renderPicker({ isAdmin: true, value: parseBakuTime("2027-01-16 18:00") });
  expect(queryButton("18:00")).toBeSelected();
});
