import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildManagerProfile, buildReservation } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { renderReservationScreen } from "@tests/app/support/renderReservationScreen";
import ReservationDetail from "./ReservationDetail";

const renderAsAdmin = async (overrides) => {
  const rendered = await renderReservationScreen(ReservationDetail, buildReservation(overrides), {
    resources: { profile: buildManagerProfile() },
  });
  const pressButton = async (name) =>
    rendered.user.press(await screen.findByRole("button", { name }));
  return { ...rendered, pressButton };
};

test("shows the guest's note", async () => {
  await renderAsAdmin({ note: "Cake at midnight" });
  expect(screen.getByText("“Cake at midnight”")).toBeOnTheScreen();
});

test("says that the guest cancelled", async () => {
  await renderAsAdmin({ status: "cancelled", cancelledBy: "guest" });
  expect(screen.getByText("Cancelled by the guest.")).toBeOnTheScreen();
});

test("calls the guest", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { pressButton } = await renderAsAdmin();
  await pressButton("Call Leyla Məmmədova");
  expect(openUrl).toHaveBeenCalledWith("tel:+994501234567");
});

test("has no member link for a non-member", async () => {
  await renderAsAdmin({ userId: null });
  expect(screen.getByText(/Not a member/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Open member/ })).toBeNull();
});

test("confirms a pending reservation", async () => {
  const { confirmReservation } = mockFunctions({ confirmReservation: () => {} });
  const { pressButton } = await renderAsAdmin({ status: "pending" });
  await pressButton("Confirm");
  expect(confirmReservation).toHaveBeenCalledWith(
    expect.objectContaining({ reservationId: "reservation-1" }),
  );
});

test("shows a refused confirmation in the server's words", async () => {
  mockFunctions({ confirmReservation: () => rejectWithRefusal("wrongStatus", "It is cancelled.") });
  const { pressButton } = await renderAsAdmin({ status: "pending" });
  await pressButton("Confirm");
  expect(screen.getByText("It is cancelled.")).toBeOnTheScreen();
});

test("declines with a preset reason", async () => {
  const { cancelReservation } = mockFunctions({ cancelReservation: () => {} });
  const { pressButton } = await renderAsAdmin({ status: "pending" });
  await pressButton("Decline");
  await pressButton("Private event");
  await pressButton("Decline request");
  expect(cancelReservation).toHaveBeenCalledWith(
    expect.objectContaining({ cancellationReason: "Private event" }),
  );
});

test("requires a reason to cancel a guest's reservation", async () => {
  const { cancelReservation } = mockFunctions({ cancelReservation: () => {} });
  const { pressButton } = await renderAsAdmin();
  await pressButton("Cancel reservation");
  await pressButton("Yes, cancel it");
  expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
  expect(cancelReservation).not.toHaveBeenCalled();
});

test("undoes a check-in after a confirmation", async () => {
  const { undoCheckIn } = mockFunctions({ undoCheckIn: () => {} });
  const { pressButton } = await renderAsAdmin({ status: "seated" });
  await pressButton("Undo check-in");
  await pressButton("Yes, undo it");
  expect(undoCheckIn).toHaveBeenCalledTimes(1);
});

test.each([
  ["Check in", "confirmed", "Door", { reservationId: "reservation-1" }],
  ["Open bill", "seated", "Bill", { reservationId: "reservation-1" }],
  ["Open member: Leyla Məmmədova", "confirmed", "MemberDetail", { userId: "leyla" }],
  [
    "Move to another table",
    "confirmed",
    "NightMap",
    { businessDate: "2027-01-16", movingReservationId: "reservation-1" },
  ],
])("%s on a %s reservation opens %s", async (buttonName, status, name, params) => {
  const { pressButton, getCurrentRoute } = await renderAsAdmin({ status });
  await pressButton(buttonName);
  expect(getCurrentRoute()).toMatchObject({ name, params });
});
