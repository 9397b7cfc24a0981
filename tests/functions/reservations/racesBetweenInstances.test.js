import { guest } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { setUpTestServer } from "../support/createTestServer.js";
import { createReservationRequests } from "../support/reservationRequests.js";

// Requests on different instances cannot wait for each other, so only the preconditions decide.
jest.mock("../../../functions/src/core/contendedBatch.js", () => {
  const { runConditionalBatch } = jest.requireActual("../../../functions/src/core/conflicts.js");
  return {
    runContendedBatch: (context, reference, addWrites) => runConditionalBatch(context, addWrites),
  };
});

const server = setUpTestServer();
const { bookTable, createGuests, holdTable } = createReservationRequests(server);

describe("with each request on an instance of its own", () => {
  it("a table goes to one of 200 guests who book together", async () => {
    const guests = await createGuests(200);
    const outcomes = await countOutcomes(guests.map((caller) => bookTable(caller)));
    expect(outcomes).toEqual({ accepted: 1, tableTaken: 199 });
    expect(await server.readCollection("reservations")).toHaveLength(1);
  });

  it("a table is held by one of 20 guests", async () => {
    const guests = await createGuests(20);
    const outcomes = await countOutcomes(guests.map((caller) => holdTable(caller, "T12")));
    expect(outcomes).toEqual({ accepted: 1, tableHeld: 19 });
  });

  it("one request sent 50 times makes one reservation", async () => {
    const requests = startRequests(50, () => bookTable(guest, { clientRequestId: "request-1" }));
    expect(await countOutcomes(requests)).toEqual({ accepted: 50 });
    expect(await server.readCollection("reservations")).toHaveLength(1);
  });
});
