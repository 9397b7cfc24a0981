import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildReservation, parseBakuTime } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { renderReservationScreen } from "@tests/app/support/renderReservationScreen";
import ReservationDetail from "./ReservationDetail";

const renderDetail = async (overrides) => {
  const rendered = await renderReservationScreen(ReservationDetail, buildReservation(overrides));
  const pressButton = async (name) =>
    rendered.user.press(await screen.findByRole("button", { name }));
  return { ...rendered, pressButton };
};

const setClock = (bakuTime) => jest.setSystemTime(parseBakuTime(bakuTime));

test("cancels only after a confirmation", async () => {
  const { cancelReservation } = mockFunctions({ cancelReservation: () => {} });
  const { pressButton } = await renderDetail();
  await pressButton("Cancel reservation");
  expect(cancelReservation).not.toHaveBeenCalled();
  await pressButton("Yes, cancel it");
  expect(cancelReservation).toHaveBeenCalledWith({
    reservationId: "reservation-1",
    clientRequestId: expect.any(String),
  });
});

test("shows a refused cancellation in the server's words", async () => {
  mockFunctions({ cancelReservation: () => rejectWithRefusal("deadlinePassed", "Too late.") });
  const { pressButton } = await renderDetail();
  await pressButton("Cancel reservation");
  await pressButton("Yes, cancel it");
  expect(screen.getByText("Too late.")).toBeOnTheScreen();
});

test("allows cancelling exactly 2 hours before the start", async () => {
  setClock("2027-01-16 21:00");
  const { pressButton } = await renderDetail();
  await pressButton("Cancel reservation");
  expect(screen.getByText("Cancel this reservation?")).toBeOnTheScreen();
});

test.each(["Cancel reservation", "Change time", "Change pre-order"])(
  "%s explains the deadline once it has passed",
  async (name) => {
    setClock("2027-01-16 21:01");
    const { pressButton } = await renderDetail();
    await pressButton(name);
    expect(screen.getByText(/closed at 21:00/)).toBeOnTheScreen();
  },
);

test("offers to call the club after the deadline", async () => {
  setClock("2027-01-16 21:01");
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { user, pressButton } = await renderDetail();
  await pressButton("Cancel reservation");
  await user.press(screen.getByLabelText("Call the club"));
  expect(openUrl).toHaveBeenCalledWith("tel:+994124040404");
});

test("saves the party size, also after the deadline", async () => {
  setClock("2027-01-16 22:30");
  const { updateGuestCount } = mockFunctions({ updateGuestCount: () => {} });
  const { pressButton } = await renderDetail();
  await pressButton("Edit guests");
  await pressButton("Increase: Guests");
  await pressButton("Save");
  expect(updateGuestCount).toHaveBeenCalledWith(expect.objectContaining({ guests: 5 }));
});

test("limits the party to the table's seats", async () => {
  const { pressButton } = await renderDetail({ guests: 6 });
  await pressButton("Edit guests");
  expect(screen.getByRole("button", { name: "Increase: Guests" })).toBeDisabled();
});

test("offers help to a party that fills its table", async () => {
  const { pressButton } = await renderDetail({ guests: 6 });
  await pressButton("Edit guests");
  expect(screen.getByText(/^A bigger party\?/)).toBeOnTheScreen();
});

test("saves a new arrival time", async () => {
  const { changeArrivalTime } = mockFunctions({ changeArrivalTime: () => {} });
  const { pressButton } = await renderDetail();
  await pressButton("Change time");
  await pressButton("00:30");
  await pressButton("Change to 00:30");
  expect(changeArrivalTime).toHaveBeenCalledWith(
    expect.objectContaining({ startAt: "2027-01-16T20:30:00.000Z" }),
  );
});

test("warns when the new time is already past its deadline", async () => {
  setClock("2027-01-16 20:30");
  const { pressButton } = await renderDetail();
  await pressButton("Change time");
  await pressButton("22:00");
  expect(screen.getByText(/less than 2 hours away/)).toBeOnTheScreen();
});

test("opens the pre-order", async () => {
  const { pressButton, getCurrentRoute } = await renderDetail();
  await pressButton("Change pre-order");
  expect(getCurrentRoute().name).toBe("PreOrder");
});
