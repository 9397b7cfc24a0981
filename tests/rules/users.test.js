import {
  deleteField,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import {
  SIGNED_IN_CALLERS,
  allowOnly,
  getOutcome,
  getTimeAfterSignIn,
  setUpRules,
} from "./rulesEnvironment.js";

const rules = setUpRules();

const updateOwnUser = (fields) =>
  getOutcome(updateDoc(doc(rules.getDatabase("owner"), "users/owner"), fields));

const readAs = (callerName, path) =>
  getOutcome(getDocFromServer(doc(rules.getDatabase(callerName), path)));

describe("preferences", () => {
  test.each([
    ["language", "ru"],
    ["notificationsEnabled", false],
    ["announcementsReadAt", new Date("2027-01-16T18:00:00Z")],
    ["announcementsReadAt", serverTimestamp()],
  ])("%s is written only by its owner", async (fieldName, value) => {
    const outcomes = await rules.collectOutcomes((database) =>
      updateDoc(doc(database, "users/owner"), { [fieldName]: value }),
    );

    expect(outcomes).toEqual(allowOnly(["owner"]));
  });

  test.each([
    ["language", "de"],
    ["language", null],
    ["language", deleteField()],
    ["notificationsEnabled", "yes"],
    ["announcementsReadAt", 1800122400000],
  ])("%s refuses the value %p", async (fieldName, value) => {
    expect(await updateOwnUser({ [fieldName]: value })).toBe("permission-denied");
  });

  test.each([
    ["role", "admin"],
    ["isRestricted", false],
    ["disabled", false],
    ["mustChangePassword", false],
    ["sessionsValidFrom", new Date(0)],
    ["username", "root"],
    ["phone", "+994501234567"],
  ])("%s cannot be written along with a preference", async (fieldName, value) => {
    expect(await updateOwnUser({ language: "en", [fieldName]: value })).toBe("permission-denied");
  });

  test("a deleted user cannot recreate their document", async () => {
    const reference = doc(rules.getDatabase("deletedAdmin"), "users/deletedAdmin");

    expect(await getOutcome(setDoc(reference, { language: "en" }))).toBe("permission-denied");
  });
});

test.each(SIGNED_IN_CALLERS)("%s reads their own users document", async (callerName) => {
  expect(await readAs(callerName, `users/${callerName}`)).toBe("allowed");
});

describe.each([
  ["signed in at sessionsValidFrom", { sessionsValidFrom: getTimeAfterSignIn(0) }, "allowed"],
  ["holding a temporary password", { mustChangePassword: true }, "allowed"],
  ["revoked a second later", { sessionsValidFrom: getTimeAfterSignIn(1) }, "permission-denied"],
  ["disabled", { disabled: true }, "permission-denied"],
])("an owner who is %s", (_state, fields, expectedOutcome) => {
  beforeEach(() =>
    rules.writeDocuments({
      "users/owner": { role: "guest", ...fields },
      "reservations/saturday": { userId: "owner" },
    }),
  );

  test(`reading their reservation is ${expectedOutcome}`, async () => {
    expect(await readAs("owner", "reservations/saturday")).toBe(expectedOutcome);
  });

  test(`writing a preference is ${expectedOutcome}`, async () => {
    expect(await updateOwnUser({ language: "en" })).toBe(expectedOutcome);
  });
});
