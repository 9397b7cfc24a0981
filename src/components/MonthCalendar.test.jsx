import { render, screen, userEvent } from "@testing-library/react-native";
import MonthCalendar from "./MonthCalendar";

const renderCalendar = (props) => {
  const onSelect = jest.fn();
  render(
    <MonthCalendar minDate="2027-01-11" maxDate="2027-02-10" onSelect={onSelect} {...props} />,
  );
  return onSelect;
};

const getButton = (name) => screen.getByRole("button", { name });

test("reports a date picked in the next month", async () => {
  const onSelect = renderCalendar();

  await userEvent.press(getButton("Next month"));
  await userEvent.press(getButton("Wed 10 Feb"));

  expect(onSelect).toHaveBeenCalledWith("2027-02-10");
});

test("disables the dates before minDate", () => {
  renderCalendar();

  expect(getButton("Sun 10 Jan")).toBeDisabled();
  expect(getButton("Mon 11 Jan")).toBeEnabled();
});

test("disables a date in disabledDates", () => {
  renderCalendar({ disabledDates: ["2027-01-20"] });

  expect(getButton("Wed 20 Jan")).toBeDisabled();
});

test("does not page past the month of maxDate", () => {
  renderCalendar({ selectedDate: "2027-02-01" });

  expect(getButton("Next month")).toBeDisabled();
});

test("reads a date's mark out with the date", () => {
  renderCalendar({ marks: { "2027-01-22": { tone: "warning", label: "Few tables" } } });

  expect(getButton("Fri 22 Jan, Few tables")).toBeOnTheScreen();
});
