import { act, screen } from "@testing-library/react-native";
import { requestSubmitted, wizardClosed } from "@redux/slices/bookingSlice";
import { buildOrderLine } from "@tests/app/support/builders";
import { rejectAsUnreachable, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import {
  createDeferredResponse,
  getButton,
  getHeading,
  renderWizard,
} from "@tests/app/support/renderWizard";

const submitWith = async (createReservation) => {
  const view = await renderWizard({ functions: createReservation && { createReservation } });
  await view.fillWizard();
  await view.press("Reserve T12");
  return view;
};

const failOnce = (handler) =>
  jest.fn().mockImplementationOnce(handler).mockReturnValue({ reservationId: "reservation-9" });

const getRequests = (server) => server.createReservation.mock.calls.map(([request]) => request);

test("the request carries the draft and the total that was shown", async () => {
  const { server } = await submitWith();

  expect(getRequests(server)).toEqual([
    {
      clientRequestId: expect.any(String),
      tableId: "T12",
      startAt: "2027-01-16T19:00:00.000Z",
      guests: 2,
      note: "",
      orderLines: [{ menuItemId: "prosecco", qty: 1 }],
      serviceChargeCancelled: false,
      discount: 0,
      expectedTotal: 9900,
    },
  ]);
});

test("success replaces the wizard with the new receipt", async () => {
  const { navigation } = await submitWith();

  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Previous" },
    { name: "ReservationDetail", params: { reservationId: "reservation-9", isNew: true } },
  ]);
});

test("success is felt as a haptic", async () => {
  const { adapters } = await submitWith();
  expect(adapters.haptics.calls).toContain("success");
});

test("a second press during a slow request sends nothing", async () => {
  const { press, server } = await submitWith(createDeferredResponse().handler);
  await press("Reserve T12");

  expect(getButton("Reserve T12")).toBeBusy();
  expect(server.createReservation).toHaveBeenCalledTimes(1);
});

test("a double tap on the menu step's Continue does not reserve", async () => {
  const { fillWizard, user, server } = await renderWizard();
  await fillWizard();
  await user.press(getButton("Reserve T12"));

  expect(server.createReservation).not.toHaveBeenCalled();
});

test("the back action does nothing during a request", async () => {
  const { navigation } = await submitWith(createDeferredResponse().handler);
  act(() => navigation.goBack());

  expect(getHeading("All correct?")).toBeOnTheScreen();
});

test("a conflict shows the server's text on the table step", async () => {
  await submitWith(() => rejectWithRefusal("tableTaken", "T12 went a second ago."));

  expect(getHeading("Pick your table")).toBeOnTheScreen();
  expect(screen.getByText("T12 went a second ago.")).toBeOnTheScreen();
  expect(getButton("Continue")).toBeDisabled();
});

test("a suggested table leads straight back to the receipt with the same order", async () => {
  const { press } = await submitWith(() => rejectWithRefusal("tableTaken", "Taken."));
  await press(/^Switch to T11/);
  await press("Continue");

  expect(screen.getByText("99.00 ₼")).toBeOnTheScreen();
  expect(getButton("Reserve T11")).toBeEnabled();
});

test("a changed total shows the server's receipt, which the next request expects", async () => {
  const bill = {
    orderLines: [buildOrderLine({ qty: 1, unitPrice: 10000 })],
    serviceChargePct: 10,
    subtotal: 10000,
    serviceCharge: 1000,
    serviceChargeCancelled: false,
    discount: 0,
    total: 11000,
  };
  const { press, server } = await submitWith(
    failOnce(() => rejectWithRefusal("totalChanged", "The total has changed.", bill)),
  );
  expect(screen.getByText("110.00 ₼")).toBeOnTheScreen();

  await press("Reserve T12");
  expect(getRequests(server)[1].expectedTotal).toBe(11000);
});

test("an item that the server reports as sold out leaves the order", async () => {
  await submitWith(() =>
    rejectWithRefusal("menuItemUnavailable", "Review the order.", { menuItemIds: ["prosecco"] }),
  );

  expect(screen.getByText("Review the order.")).toBeOnTheScreen();
  expect(screen.getByText("No pre-order")).toBeOnTheScreen();
});

test("a passed start time returns to the date step", async () => {
  await submitWith(() => rejectWithRefusal("startTimePassed", "That time has passed."));
  expect(getHeading("When are you coming?")).toBeOnTheScreen();
});

test("bookingDisabled shows the blocking notice", async () => {
  await submitWith(() => rejectWithRefusal("bookingDisabled", "Paused."));
  expect(getHeading("Booking is paused")).toBeOnTheScreen();
});

test("Retry after no answer resends the same request", async () => {
  const { press, server } = await submitWith(failOnce(rejectAsUnreachable));
  await press("Retry");

  const [firstRequest, secondRequest] = getRequests(server);
  expect(secondRequest).toEqual(firstRequest);
});

test("a request after a refusal has a new clientRequestId", async () => {
  const { press, server } = await submitWith(
    failOnce(() => rejectWithRefusal("concurrentChange", "Try again.")),
  );
  await press("Reserve T12");

  const [firstRequest, secondRequest] = getRequests(server);
  expect(secondRequest.clientRequestId).not.toBe(firstRequest.clientRequestId);
});

test("with an unknown outcome the back action offers to leave instead of editing", async () => {
  const { navigation } = await submitWith(rejectAsUnreachable);
  act(() => navigation.goBack());

  expect(getHeading("Leave before the club answers?")).toBeOnTheScreen();
});

test("no step is shown while an earlier request is unresolved", async () => {
  const { store } = await renderWizard();
  act(() => {
    store.dispatch(requestSubmitted({ clientRequestId: "request-1" }));
    store.dispatch(wizardClosed());
  });

  expect(getHeading("Checking your last request")).toBeOnTheScreen();
});
