import {
  getSignInOutcome,
  requestSession,
  setUpAccountServer,
} from "../accounts/accountSupport.js";
import { doorHost, manager } from "../support/clubFixture.js";
import { getErrorCode } from "../support/createTestServer.js";

const PHONE = "070 345 67 89";

const server = setUpAccountServer();

const createMember = (overrides) =>
  server.callOperation("createMember", doorHost, {
    clientRequestId: "request",
    displayName: "Əli Məmmədov",
    phone: PHONE,
    ...overrides,
  });

test("creates a guest who must change the password", async () => {
  const { userId } = await createMember({ username: "Ali.M", role: "admin" });

  expect(await server.readDocument(`users/${userId}`)).toMatchObject({
    displayName: "Əli Məmmədov",
    phone: "+994703456789",
    username: "ali.m",
    role: "guest",
    mustChangePassword: true,
    searchTokens: expect.arrayContaining(["memmedov", "0703456789"]),
  });
});

test("returns a temporary password that signs in", async () => {
  const { temporaryPassword } = await createMember();

  expect(await getSignInOutcome(server, PHONE, temporaryPassword)).toBe("accepted");
});

test("records one audit event, even when replayed", async () => {
  const { userId } = await createMember();
  await createMember();

  expect(await server.readCollection("auditEvents")).toMatchObject([
    { action: "createMember", actorId: "door", subjectId: userId, subjectLabel: "Əli Məmmədov" },
  ]);
});

test.each([
  [{ phone: "050 765 43 21" }, "phoneTaken"],
  [{ username: "NIGAR" }, "usernameTaken"],
  [{ username: "root" }, "invalidInput"],
  [{ phone: "12345" }, "invalidInput"],
])("refuses %j as %s", async (overrides, expectedCode) => {
  expect(await getErrorCode(createMember(overrides))).toBe(expectedCode);
});

test("gives one phone to one of two simultaneous requests", async () => {
  const outcomes = await Promise.all(
    ["first", "second"].map((clientRequestId) => getErrorCode(createMember({ clientRequestId }))),
  );

  expect(outcomes.sort()).toEqual(["accepted", "phoneTaken"]);
});

describe("a replay", () => {
  test("gives the same member a new password in place of the first", async () => {
    const first = await createMember();
    const replay = await createMember();

    expect(replay.userId).toBe(first.userId);
    expect(await getSignInOutcome(server, PHONE, first.temporaryPassword)).toBe(
      "invalidCredentials",
    );
    expect(await getSignInOutcome(server, PHONE, replay.temporaryPassword)).toBe("accepted");
  });

  test("gives no password after the first sign-in", async () => {
    const { userId, temporaryPassword } = await createMember();
    await requestSession(server, PHONE, temporaryPassword);

    expect(await createMember()).toEqual({ userId, temporaryPassword: null });
  });

  test("gives no password after a manager's reset", async () => {
    const { userId } = await createMember();
    await server.callOperation("resetMemberPassword", manager, { userId });

    expect(await createMember()).toEqual({ userId, temporaryPassword: null });
  });
});

test("refuses a clientRequestId that was used for another phone", async () => {
  const member = { clientRequestId: "request-1", displayName: "Anar", phone: "0703456789" };
  await server.callOperation("createMember", doorHost, member);

  const request = server.callOperation("createMember", doorHost, {
    ...member,
    phone: "0703456780",
  });

  expect(await getErrorCode(request)).toBe("requestIdReused");
});
