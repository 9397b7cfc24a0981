import { getLoginSubject, recordAttempt } from "../../../functions/src/accounts/throttle.js";
import { DEFAULT_NOW } from "../support/createTestServer.js";
import {
  PASSWORD,
  decodeCustomToken,
  failSignIns,
  getSignInOutcome,
  requestSession,
  setUpAccountServer,
} from "./accountSupport.js";

const server = setUpAccountServer();

test.each([
  "nigar",
  " NİGAR ",
  "507654321",
  "050-765-43-21",
  "994507654321",
  "00994507654321",
  "+994 (050) 765 43 21",
])("signs in with the login %p", async (loginIdentifier) => {
  const { customToken } = await requestSession(server, loginIdentifier, PASSWORD);

  expect(decodeCustomToken(customToken).uid).toBe("nigar");
});

test.each(["nobody", "055 000 00 00", "users/nigar", "nigar507654321"])(
  "answers the unknown login %p as it answers a wrong password",
  async (loginIdentifier) => {
    const describeError = ({ code, message, details }) => ({ code, message, details });
    const unknownLogin = await requestSession(server, loginIdentifier, PASSWORD).catch(
      describeError,
    );
    const wrongPassword = await requestSession(server, "nigar", "wrong").catch(describeError);

    expect(unknownLogin).toEqual(wrongPassword);
    expect(unknownLogin.details.errorCode).toBe("invalidCredentials");
  },
);

test("puts the role on the Auth user and not in the custom token", async () => {
  await server.database.doc("users/nigar").update({ role: "admin" });

  const { customToken } = await requestSession(server, "nigar", PASSWORD);

  expect((await server.auth.getUser("nigar")).customClaims).toEqual({ role: "admin" });
  expect(decodeCustomToken(customToken).claims.role).toBeUndefined();
});

test("puts the time of the password check in the custom token", async () => {
  const options = { now: Date.parse("2027-01-16T19:00:00.900Z") };

  const { customToken } = await requestSession(server, "nigar", PASSWORD, options);

  expect(decodeCustomToken(customToken).claims).toEqual({ verifiedAt: 1_800_126_000 });
});

test.each([
  [PASSWORD, "accountDisabled"],
  ["wrong password", "invalidCredentials"],
])("a disabled member who types %p gets %s", async (password, expectedOutcome) => {
  await server.database.doc("users/nigar").update({ disabled: true });

  expect(await getSignInOutcome(server, "nigar", password)).toBe(expectedOutcome);
});

describe("throttle", () => {
  test("accepts the right password after 9 failures", async () => {
    await failSignIns(server, "nigar", 9);

    expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("accepted");
  });

  test.each([
    ["just under 15 minutes later", { now: DEFAULT_NOW + 899_999 }, "tooManyAttempts"],
    ["15 minutes later", { now: DEFAULT_NOW + 900_000 }, "accepted"],
    ["from another address", { clientAddress: "192.0.2.7" }, "accepted"],
  ])("after 10 failures, the right password %s", async (_when, options, expectedOutcome) => {
    await failSignIns(server, "nigar", 10);

    expect(await getSignInOutcome(server, "nigar", PASSWORD, options)).toBe(expectedOutcome);
  });

  test("counts every spelling of a phone together", async () => {
    await failSignIns(server, "050 765 43 21", 10);

    expect(await getSignInOutcome(server, "+994507654321", PASSWORD)).toBe("tooManyAttempts");
  });

  test("applies to an unknown login too", async () => {
    await failSignIns(server, "nobody", 10);

    expect(await getSignInOutcome(server, "nobody", PASSWORD)).toBe("tooManyAttempts");
  });

  test("does not count a successful sign-in", async () => {
    await failSignIns(server, "nigar", 9);
    await requestSession(server, "nigar", PASSWORD, { now: DEFAULT_NOW + 1 });

    expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("accepted");
  });

  test("checks only one of several parallel guesses at the limit", async () => {
    await failSignIns(server, "nigar", 9);

    const outcomes = await Promise.all(
      ["first", "second"].map((guess) => getSignInOutcome(server, "nigar", guess)),
    );

    expect(outcomes.sort()).toEqual(["invalidCredentials", "tooManyAttempts"]);
  });

  test("refuses a new address after 100 failures on the login", async () => {
    const context = { database: server.database, now: DEFAULT_NOW };
    for (let index = 0; index < 99; index += 1) {
      await recordAttempt(context, [{ subject: getLoginSubject("nigar"), limit: Infinity }]);
    }

    const outcomes = [
      await getSignInOutcome(server, "nigar", "wrong", { clientAddress: "192.0.2.1" }),
      await getSignInOutcome(server, "nigar", PASSWORD, { clientAddress: "192.0.2.2" }),
    ];

    expect(outcomes).toEqual(["invalidCredentials", "tooManyAttempts"]);
  });
});

describe("an address with 300 failures over different logins", () => {
  beforeEach(async () => {
    await getSignInOutcome(server, "first", "wrong");
    const counters = await server.database.collection("throttles").orderBy("failureCount").get();
    await counters.docs[0].ref.update({ failureCount: 299 });
    await getSignInOutcome(server, "last", "wrong");
  });

  test("is refused", async () => {
    expect(await getSignInOutcome(server, "nigar", PASSWORD)).toBe("tooManyAttempts");
  });

  test.each([
    ["another address", { clientAddress: "192.0.2.1" }],
    ["the next quarter of an hour", { now: DEFAULT_NOW + 15 * 60_000 }],
  ])("does not affect %s", async (_case, options) => {
    expect(await getSignInOutcome(server, "nigar", PASSWORD, options)).toBe("accepted");
  });
});
