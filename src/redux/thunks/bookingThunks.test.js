import { NOW } from "@tests/app/support/builders";
import { createTestStore } from "@tests/app/support/createTestStore";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { selectPendingRequest } from "../slices/bookingSlice";
import { signedIn } from "../slices/sessionSlice";
import { submitReservation } from "./bookingThunks";

const REQUEST = { tableId: "T12", startAt: NOW };

const submitRequest = async (createReservation, onFlush = () => {}) => {
  const server = mockFunctions({ createReservation });
  const store = createTestStore();
  const flushCache = async () => onFlush({ store, server });
  await submitReservation(REQUEST)(store.dispatch, store.getState, { flushCache });
  return { server, pendingRequest: selectPendingRequest(store.getState()) };
};

const acceptRequest = () => ({ reservationId: "reservation-9" });

test("the request is written to the device before it is sent", async () => {
  let stateAtFlush;
  await submitRequest(acceptRequest, ({ store, server }) => {
    stateAtFlush = {
      pendingRequest: selectPendingRequest(store.getState()),
      callCount: server.createReservation.mock.calls.length,
    };
  });

  expect(stateAtFlush).toMatchObject({ pendingRequest: REQUEST, callCount: 0 });
});

test("an accepted request is forgotten", async () => {
  expect((await submitRequest(acceptRequest)).pendingRequest).toBeNull();
});

test("a refused request is forgotten", async () => {
  const { pendingRequest } = await submitRequest(() => rejectWithRefusal("tableTaken", "Taken."));
  expect(pendingRequest).toBeNull();
});

test("a request with no answer stays stored", async () => {
  expect((await submitRequest(rejectAsUnreachable)).pendingRequest).toMatchObject(REQUEST);
});

test("a request is not sent for a user who signed in during the write", async () => {
  const { server } = await submitRequest(acceptRequest, ({ store }) =>
    store.dispatch(signedIn({ userId: "ilqar" })),
  );
  expect(server.createReservation).not.toHaveBeenCalled();
});
