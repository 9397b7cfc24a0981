import { act, screen } from "@testing-library/react-native";
import { connectionEstablished } from "@redux/slices/connectionSlice";
import { requestSubmitted, wizardClosed } from "@redux/slices/bookingSlice";
import { signedIn } from "@redux/slices/sessionSlice";
import { NOW, parseBakuTime } from "@tests/app/support/builders";
import { createTestStore } from "@tests/app/support/createTestStore";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { advanceTime, renderScreen } from "@tests/app/support/renderScreen";
import { createDeferredResponse } from "@tests/app/support/renderWizard";
import BookingRecovery from "./BookingRecovery";

const REQUEST = { clientRequestId: "request-1", startAt: parseBakuTime("2027-01-16 23:00") };
const RESPONSE = { reservationId: "reservation-9" };

const renderRecovery = async (
  createReservation,
  { isOffline, isWizardOpen = false, submittedAt = NOW } = {},
) => {
  const server = mockFunctions({ createReservation });
  const store = createTestStore({ isOffline });
  store.dispatch(requestSubmitted({ ...REQUEST, submittedAt }));
  if (!isWizardOpen) {
    store.dispatch(wizardClosed());
  }
  return { server, ...(await renderScreen(BookingRecovery, { store })) };
};

test("the stored request is resent with its clientRequestId", async () => {
  const { server } = await renderRecovery(() => RESPONSE);

  expect(server.createReservation.mock.calls).toEqual([
    [{ clientRequestId: "request-1", startAt: "2027-01-16T19:00:00.000Z" }],
  ]);
});

test("a request older than 15 minutes only asks for its outcome", async () => {
  const { server } = await renderRecovery(() => RESPONSE, { submittedAt: NOW - 900001 });
  expect(server.createReservation.mock.calls[0][0]).toMatchObject({ isReplayOnly: true });
});

test("a booked table leads to its reservation", async () => {
  const { user, getCurrentRoute } = await renderRecovery(() => RESPONSE);
  await user.press(screen.getByRole("button", { name: "View reservation" }));

  expect(getCurrentRoute()).toMatchObject({ name: "ReservationDetail", params: RESPONSE });
});

test("a refusal shows the server's text until it is dismissed", async () => {
  const { user } = await renderRecovery(() => rejectWithRefusal("tableTaken", "T12 is taken."));
  expect(screen.getByText("T12 is taken.")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Dismiss" }));
  expect(screen.queryByText("T12 is taken.")).not.toBeOnTheScreen();
});

test("a request with no answer is sent again", async () => {
  await renderRecovery(
    jest.fn().mockImplementationOnce(rejectAsUnreachable).mockReturnValue(RESPONSE),
  );
  await advanceTime(25000);

  expect(screen.getByText("Your table is booked")).toBeOnTheScreen();
});

test("the request waits for a connection", async () => {
  const { server, store } = await renderRecovery(() => RESPONSE, { isOffline: true });
  expect(server.createReservation).not.toHaveBeenCalled();

  await act(async () => store.dispatch(connectionEstablished()));
  expect(server.createReservation).toHaveBeenCalledTimes(1);
});

test("the request of an open wizard is left to that wizard", async () => {
  const { server } = await renderRecovery(() => RESPONSE, { isWizardOpen: true });
  expect(server.createReservation).not.toHaveBeenCalled();
});

test("a reply that arrives after the user changed is not shown", async () => {
  const response = createDeferredResponse();
  const { store } = await renderRecovery(response.handler);
  act(() => store.dispatch(signedIn({ userId: "ilqar" })));
  await act(async () => response.resolve(RESPONSE));

  expect(screen.queryByText("Your table is booked")).not.toBeOnTheScreen();
});
