import { screen } from "@testing-library/react-native";
import { sessionLost } from "@redux/slices/sessionSlice";
import { buildReservation } from "@tests/app/support/builders";
import { createTestStore } from "@tests/app/support/createTestStore";
import {
  renderReservationScreen,
  RESERVATION_KEY,
} from "@tests/app/support/renderReservationScreen";
import { FAILED, LOADING } from "@tests/app/support/renderScreen";
import EntryCode from "./EntryCode";

const CANCELLED_RESERVATION = buildReservation({ status: "cancelled", cancelledBy: "club" });

const renderEntryCode = (reservation = buildReservation(), options = {}) =>
  renderReservationScreen(EntryCode, reservation, options);

const renderAfterLostSession = (activeReservations) => {
  const store = createTestStore({ resources: { activeReservations } });
  store.dispatch(sessionLost());
  return renderEntryCode(LOADING, { store });
};

const countActivations = ({ brightness, keepAwake }) => [
  brightness.activeCount,
  keepAwake.activeCount,
];

test("shows the codes with the table and the party", async () => {
  await renderEntryCode();
  expect(screen.getByTestId("entry-qr")).toBeOnTheScreen();
  expect(screen.getByText("7KQ2MX")).toBeOnTheScreen();
  expect(screen.getByText("Main · T12 · 4 guests")).toBeOnTheScreen();
});

test("keeps the display on at full brightness", async () => {
  const { adapters } = await renderEntryCode();
  expect(countActivations(adapters)).toEqual([1, 1]);
});

test("restores the display on leaving", async () => {
  const { adapters, user } = await renderEntryCode();
  await user.press(screen.getByRole("button", { name: "Close" }));
  expect(countActivations(adapters)).toEqual([0, 0]);
});

test("withdraws the code when the reservation is cancelled", async () => {
  const { deliverResource } = await renderEntryCode();
  await deliverResource(RESERVATION_KEY, CANCELLED_RESERVATION);
  expect(screen.getByText("This code no longer works")).toBeOnTheScreen();
  expect(screen.queryByTestId("entry-qr")).toBeNull();
});

test("leads to the reservation when there is no code", async () => {
  const { user, getCurrentRoute } = await renderEntryCode(CANCELLED_RESERVATION);
  await user.press(screen.getByRole("button", { name: "Open reservation" }));
  expect(getCurrentRoute().name).toBe("ReservationDetail");
});

test("shows the cached code after a lost session", async () => {
  await renderAfterLostSession([buildReservation()]);
  expect(screen.getByText("7KQ2MX")).toBeOnTheScreen();
});

test("does not wait for an uncached reservation without a session", async () => {
  await renderAfterLostSession([]);
  expect(screen.getByText("Reservation not found")).toBeOnTheScreen();
});

test("shows the code offline, with the tag", async () => {
  await renderEntryCode(buildReservation(), { isOffline: true });
  expect(screen.getByTestId("entry-qr")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderEntryCode(LOADING);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("offers a retry after a failure", async () => {
  await renderEntryCode(FAILED);
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
