import { setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

test("gives a signed-out caller the time as an ISO string", async () => {
  expect(await server.callOperation("getServerTime", null)).toEqual({
    serverTime: "2027-01-16T11:00:00.000Z",
  });
});
