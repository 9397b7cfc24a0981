import { randomUUID } from "node:crypto";
import { doorHost, guest, manager, parseBakuTime, toIsoTime } from "../support/clubFixture.js";

export const BILL_TIME = parseBakuTime("2027-01-16 23:30");

/** Returns requests on bills, each with a new clientRequestId. */
export const createBillRequests = (server) => {
  const createRequest = (operationName, caller) => (reservationId, data) =>
    server.callOperation(
      operationName,
      caller,
      { clientRequestId: randomUUID(), reservationId, ...data },
      { now: BILL_TIME },
    );

  /** Books two fruit platters: subtotal 10000, total 11000. T12's minimum spend is 25000. */
  const bookTable = async (tableId = "T12") => {
    const { reservationId } = await server.callOperation("createReservation", guest, {
      clientRequestId: randomUUID(),
      tableId,
      startAt: toIsoTime("2027-01-16 23:00"),
      guests: 4,
      orderLines: [{ menuItemId: "platter", qty: 2 }],
    });
    return reservationId;
  };

  const openBill = async (tableId) => {
    const reservationId = await bookTable(tableId);
    await createRequest("checkInReservation", doorHost)(reservationId, { confirmsPending: true });
    return reservationId;
  };

  return {
    bookTable,
    openBill,
    addBillLine: createRequest("addBillLine", doorHost),
    removeBillLine: createRequest("removeBillLine", doorHost),
    addShortfall: createRequest("addMinimumSpendShortfall", doorHost),
    adjustBill: createRequest("adjustBill", manager),
    completeBill: createRequest("completeBill", doorHost),
    readBill: (reservationId) => server.readDocument(`reservations/${reservationId}`),
  };
};
