import { DEFAULT_NOW, getErrorCode } from "../support/createTestServer.js";
import {
  PASSWORD,
  decodeCustomToken,
  getSignInOutcome,
  member,
  setUpAccountServer,
} from "./accountSupport.js";

const NEW_PASSWORD = "south wind 28";

const server = setUpAccountServer();

const changePassword = (overrides, options) =>
  server.callOperation(
    "changePassword",
    member,
    { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...overrides },
    options,
  );

test("replaces the password", async () => {
  await changePassword();

  expect(await getSignInOutcome(server, "nigar", NEW_PASSWORD)).toBe("accepted");
  expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("invalidCredentials");
});

test("revokes earlier sessions", async () => {
  await changePassword({}, { now: DEFAULT_NOW + 5000 });

  expect(await getErrorCode(server.callOperation("removeProfilePhoto", member))).toBe(
    "sessionRevoked",
  );
});

test("keeps valid a session that starts in the second of the change", async () => {
  await changePassword({}, { now: DEFAULT_NOW + 999 });

  expect(await getErrorCode(server.callOperation("removeProfilePhoto", member))).toBe("accepted");
});

test("returns a token for the caller", async () => {
  const { customToken } = await changePassword();

  expect(decodeCustomToken(customToken).uid).toBe("nigar");
});

test.each([
  ["a wrong current password", { currentPassword: "wrong" }, "wrongPassword"],
  ["no current password", { currentPassword: null }, "wrongPassword"],
  ["a short new password", { newPassword: "1234567" }, "invalidInput"],
  ["the same password", { newPassword: PASSWORD }, "passwordUnchanged"],
])("refuses %s", async (_case, overrides, expectedCode) => {
  expect(await getErrorCode(changePassword(overrides))).toBe(expectedCode);
});

test("stops checking the current password after 10 failures", async () => {
  for (let index = 0; index < 10; index += 1) {
    await getErrorCode(changePassword({ currentPassword: "wrong" }));
  }

  expect(await getErrorCode(changePassword())).toBe("tooManyAttempts");
});

describe("with a temporary password", () => {
  beforeEach(() => server.database.doc("users/nigar").update({ mustChangePassword: true }));

  test("needs no current password and clears mustChangePassword", async () => {
    await changePassword({ currentPassword: undefined });

    expect((await server.readDocument("users/nigar")).mustChangePassword).toBe(false);
  });

  test("refuses to keep it", async () => {
    const request = changePassword({ currentPassword: undefined, newPassword: PASSWORD });

    expect(await getErrorCode(request)).toBe("passwordUnchanged");
  });
});
