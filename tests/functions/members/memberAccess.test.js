import {
  PASSWORD,
  failSignIns,
  getSignInOutcome,
  member,
  requestSession,
  setUpAccountServer,
} from "../accounts/accountSupport.js";
import { doorHost, manager } from "../support/clubFixture.js";
import { DEFAULT_NOW, getErrorCode } from "../support/createTestServer.js";

const server = setUpAccountServer();

/** Acts a minute after the test callers signed in. */
const manageMember = (operationName, data) =>
  server.callOperation(
    operationName,
    manager,
    { userId: member.id, ...data },
    { now: DEFAULT_NOW + 60_000 },
  );

const getOldSessionOutcome = () => getErrorCode(server.callOperation("removeProfilePhoto", member));

describe.each([
  ["resetMemberPassword", {}],
  ["setMemberDisabled", { disabled: true }],
  ["setMemberRole", { role: "guest" }],
])("%s", (operationName, data) => {
  test.each([
    ["root", "rootProtected"],
    ["manager", "ownAccount"],
    ["missing", "memberNotFound"],
  ])("refuses the user %s as %s", async (userId, expectedCode) => {
    expect(await getErrorCode(manageMember(operationName, { ...data, userId }))).toBe(expectedCode);
  });

  test("records an audit event", async () => {
    await manageMember(operationName, data);

    expect(await server.readCollection("auditEvents")).toMatchObject([
      { action: operationName, subjectId: "nigar", subjectLabel: "Nigar Əliyeva" },
    ]);
  });
});

describe("a password reset", () => {
  test("replaces the password with one that must be changed", async () => {
    const { temporaryPassword } = await manageMember("resetMemberPassword");

    expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("invalidCredentials");
    expect(await getSignInOutcome(server, "nigar", temporaryPassword)).toBe("accepted");
    expect((await server.readDocument("users/nigar")).mustChangePassword).toBe(true);
  });

  test("revokes the member's sessions", async () => {
    await manageMember("resetMemberPassword");

    expect(await getOldSessionOutcome()).toBe("sessionRevoked");
  });

  test("lifts the sign-in throttle", async () => {
    await failSignIns(server, "nigar", 10);

    const { temporaryPassword } = await manageMember("resetMemberPassword");

    expect(await getSignInOutcome(server, "nigar", temporaryPassword)).toBe("accepted");
  });
});

describe("disabling", () => {
  beforeEach(() => manageMember("setMemberDisabled", { disabled: true }));

  test("stops an open session", async () => {
    expect(await getOldSessionOutcome()).toBe("accountDisabled");
  });

  test("can be undone, so that the member signs in again", async () => {
    await manageMember("setMemberDisabled", { disabled: false });

    expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("accepted");
  });

  test("leaves the old sessions revoked after it is undone", async () => {
    await manageMember("setMemberDisabled", { disabled: false });

    expect(await getOldSessionOutcome()).toBe("sessionRevoked");
  });
});

describe("a role change", () => {
  test.each([
    [{ role: "admin" }, { role: "admin", isRestricted: true }],
    [
      { role: "admin", isRestricted: false },
      { role: "admin", isRestricted: false },
    ],
    [{ role: "guest" }, { role: "guest", isRestricted: false }],
  ])("%j stores %j", async (data, expectedFields) => {
    await manageMember("setMemberRole", data);

    expect(await server.readDocument("users/nigar")).toMatchObject(expectedFields);
  });

  test("updates the claim of a signed-in member", async () => {
    await requestSession(server, "nigar", PASSWORD);

    await manageMember("setMemberRole", { role: "admin" });

    expect((await server.auth.getUser("nigar")).customClaims).toEqual({ role: "admin" });
  });

  test("stops a demoted admin whose token still has the claim", async () => {
    await manageMember("setMemberRole", { userId: doorHost.id, role: "guest" });

    const request = server.callOperation("findMemberByCard", doorHost, {
      cardNumber: "9940120077334821",
    });

    expect(await getErrorCode(request)).toBe("adminRequired");
  });
});
