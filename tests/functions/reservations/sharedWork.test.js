import { WriteBatch } from "firebase-admin/firestore";
import { guest, otherGuest } from "../support/clubFixture.js";
import { countOutcomes, startRequests } from "../support/countOutcomes.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";
import { createReservationRequests } from "../support/reservationRequests.js";

const server = setUpTestServer();
const { bookTable, createGuests, holdTable, updateDocument } = createReservationRequests(server);

afterEach(() => jest.restoreAllMocks());

describe("requests for one table on one instance", () => {
  it.each([
    ["createReservation", (caller) => bookTable(caller)],
    ["holdTable", (caller) => holdTable(caller, "T12")],
  ])("send one commit for 20 calls of %s", async (_, sendRequest) => {
    const guests = await createGuests(20);
    const commit = jest.spyOn(WriteBatch.prototype, "commit");
    await countOutcomes(guests.map(sendRequest));
    expect(commit).toHaveBeenCalledTimes(1);
  });

  it("have one winner after the first request is refused", async () => {
    const guests = await createGuests(20);
    const outcomes = await countOutcomes([
      bookTable(guest, { guests: 7 }),
      ...guests.map((caller) => bookTable(caller)),
    ]);
    expect(outcomes).toEqual({ invalidPartySize: 1, accepted: 1, tableTaken: 19 });
  });

  it("all succeed as replays of a committed booking", async () => {
    const sendRequest = () => bookTable(guest, { clientRequestId: "request-1" });
    await sendRequest();
    expect(await countOutcomes(startRequests(50, sendRequest))).toEqual({ accepted: 50 });
  });
});

describe("bookings that share a read", () => {
  it("are authorized separately", async () => {
    await updateDocument(`users/${guest.id}`, { disabled: true });
    const requests = [bookTable(guest), bookTable(otherGuest, { tableId: "T1" })];
    expect(await Promise.all(requests.map(getErrorCode))).toEqual(["accountDisabled", "accepted"]);
  });
});
