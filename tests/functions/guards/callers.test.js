import { buildUser, doorHost, guest, otherGuest } from "../support/clubFixture.js";
import { DEFAULT_NOW } from "../support/createTestServer.js";
import { describeOutcome, setUpUnchangedNight } from "./nightServer.js";
import { listOperationCases } from "./operationCases.js";

const MANAGER_LEVELS = ["manager"];
const ADMIN_LEVELS = ["admin", ...MANAGER_LEVELS];
const MEMBER_LEVELS = ["member", ...ADMIN_LEVELS];
const SIGNED_IN_LEVELS = ["signedIn", ...MEMBER_LEVELS];

const SIGN_IN_REQUIRED = "unauthenticated signInRequired";
const SESSION_REVOKED = "unauthenticated sessionRevoked";
const ADMIN_REQUIRED = "permission-denied adminRequired";
const RESERVATION_NOT_FOUND = "not-found reservationNotFound";

const buildManager = (id, overrides) => buildUser(id, { role: "admin", ...overrides });

const disabled = buildManager("disabled", { disabled: true });
const temporary = buildManager("temporary", { mustChangePassword: true });
const revoked = buildManager("revoked", { sessionsValidFrom: new Date(DEFAULT_NOW + 1000) });
const reset = buildManager("reset", { sessionsValidFrom: new Date(DEFAULT_NOW) });
const promoted = buildManager("promoted");
const demoted = buildUser("demoted");

const server = setUpUnchangedNight({
  users: [disabled, temporary, revoked, reset, promoted, demoted],
});

const collectOutcomes = async (operationCases, caller) => {
  const outcomes = {};
  for (const { name, request } of operationCases) {
    outcomes[name] = await describeOutcome(server.callOperation(name, caller, request));
  }
  return outcomes;
};

test.each([
  ["a signed-out caller", null, SIGNED_IN_LEVELS, SIGN_IN_REQUIRED],
  ["a disabled user", disabled, SIGNED_IN_LEVELS, "permission-denied accountDisabled"],
  ["a deleted user", buildManager("deleted"), SIGNED_IN_LEVELS, SESSION_REVOKED],
  ["a revoked session", revoked, SIGNED_IN_LEVELS, SESSION_REVOKED],
  [
    "a custom token from before a reset",
    { ...reset, claims: { verifiedAt: DEFAULT_NOW / 1000 - 1 } },
    SIGNED_IN_LEVELS,
    SESSION_REVOKED,
  ],
  ["a temporary password", temporary, MEMBER_LEVELS, "permission-denied passwordChangeRequired"],
  ["a guest", guest, ADMIN_LEVELS, ADMIN_REQUIRED],
  ["a demoted admin's token", { ...demoted, role: "admin" }, ADMIN_LEVELS, ADMIN_REQUIRED],
  ["an admin without the claim", { ...promoted, role: "guest" }, ADMIN_LEVELS, ADMIN_REQUIRED],
  ["a restricted admin", doorHost, MANAGER_LEVELS, "permission-denied managerRequired"],
])(
  "%s is refused by every function beyond its access",
  async (_case, caller, levels, expectedOutcome) => {
    const operationCases = listOperationCases(server.ids).filter(({ access }) =>
      levels.includes(access),
    );

    expect(await collectOutcomes(operationCases, caller)).toEqual(
      Object.fromEntries(operationCases.map(({ name }) => [name, expectedOutcome])),
    );
  },
);

test("a guest changes nothing with another guest's id", async () => {
  const isOwnedId = (fieldName) =>
    /Id$/.test(fieldName) && !["clientRequestId", "tableId"].includes(fieldName);
  const operationCases = listOperationCases(server.ids).filter(
    ({ access, request }) => access === "member" && Object.keys(request).some(isOwnedId),
  );

  expect(await collectOutcomes(operationCases, otherGuest)).toEqual({
    createReservation: ADMIN_REQUIRED,
    cancelReservation: RESERVATION_NOT_FOUND,
    updateGuestCount: RESERVATION_NOT_FOUND,
    changeArrivalTime: RESERVATION_NOT_FOUND,
    updatePreOrder: RESERVATION_NOT_FOUND,
    // The same answer as for a hold of one's own that is already released.
    releaseTableHold: "accepted",
  });
});
