import { doorHost, manager } from "../support/clubFixture.js";
import { setUpTestServer } from "../support/createTestServer.js";
import { BILL_TIME, createBillRequests } from "./billRequests.js";

const server = setUpTestServer();
const { addShortfall, openBill, readBill } = createBillRequests(server);
const options = { now: BILL_TIME };

let reservationId;
beforeEach(async () => {
  reservationId = await openBill("V1");
  await addShortfall(reservationId);
});

test("the shortfall follows a move to a table with a lower minimum spend", async () => {
  await server.callOperation(
    "moveReservation",
    doorHost,
    { reservationId, tableId: "T2" },
    options,
  );

  expect(await readBill(reservationId)).toMatchObject({ subtotal: 25000, total: 27500 });
});

test("the shortfall follows a pre-order that grows after the check-in is undone", async () => {
  await server.callOperation("undoCheckIn", doorHost, { reservationId }, options);
  const orderLines = [{ menuItemId: "platter", qty: 5 }];

  await server.callOperation("updatePreOrder", manager, { reservationId, orderLines }, options);

  expect(await readBill(reservationId)).toMatchObject({ subtotal: 90000, total: 99000 });
});
