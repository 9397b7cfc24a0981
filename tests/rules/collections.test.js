import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import {
  ADMIN_CALLERS,
  ALL_CALLERS,
  SIGNED_IN_CALLERS,
  allowOnly,
  setUpRules,
} from "./rulesEnvironment.js";

const CALLER_GROUPS = {
  anyone: ALL_CALLERS,
  "signed-in users": SIGNED_IN_CALLERS,
  "the owner and admins": ["owner", ...ADMIN_CALLERS],
  admins: ADMIN_CALLERS,
  nobody: [],
};

const rules = setUpRules();

describe.each([
  // A document's path, who reads it, and who lists its whole collection.
  ["settings/venue", "anyone", "nobody"],
  ["settings/reservation", "signed-in users", "nobody"],
  ["settings/unlisted", "nobody", "nobody"],
  ["halls/main", "signed-in users", "signed-in users"],
  ["tables/T12", "signed-in users", "signed-in users"],
  ["mapFeatures/stairs", "signed-in users", "signed-in users"],
  ["menuItems/platter", "signed-in users", "signed-in users"],
  ["announcements/friday", "signed-in users", "signed-in users"],
  ["tableAvailability/2027-01-16_T12", "signed-in users", "signed-in users"],
  ["queues/2027-01-16", "signed-in users", "signed-in users"],
  ["users/owner", "the owner and admins", "admins"],
  ["userPhotos/owner", "the owner and admins", "admins"],
  ["memberCards/card", "the owner and admins", "admins"],
  ["transactions/topup", "the owner and admins", "admins"],
  ["reservations/saturday", "the owner and admins", "admins"],
  ["queueEntries/entry", "the owner and admins", "admins"],
  ["auditEvents/event", "admins", "admins"],
  ["credentials/owner", "nobody", "nobody"],
  ["logins/login", "nobody", "nobody"],
  ["throttles/throttle", "nobody", "nobody"],
  ["unlisted/owner", "nobody", "nobody"],
  ["users/owner/nested/owner", "nobody", "nobody"],
])("%s", (path, readers, listers) => {
  const collectionPath = path.slice(0, path.lastIndexOf("/"));

  beforeEach(() => rules.writeDocuments({ [path]: { userId: "owner" } }));

  test(`is read by ${readers}`, async () => {
    const outcomes = await rules.collectOutcomes((database) =>
      getDocFromServer(doc(database, path)),
    );

    expect(outcomes).toEqual(allowOnly(CALLER_GROUPS[readers]));
  });

  test(`is listed by ${listers}`, async () => {
    const outcomes = await rules.collectOutcomes((database) =>
      getDocsFromServer(collection(database, collectionPath)),
    );

    expect(outcomes).toEqual(allowOnly(CALLER_GROUPS[listers]));
  });

  test.each([
    ["created", (database) => setDoc(doc(database, collectionPath, "new"), { userId: "owner" })],
    ["updated", (database) => updateDoc(doc(database, path), { balance: 1 })],
    ["deleted", (database) => deleteDoc(doc(database, path))],
  ])("is %s by nobody", async (_operation, sendWrite) => {
    expect(await rules.collectOutcomes(sendWrite)).toEqual(allowOnly([]));
  });
});

test.each(["memberCards", "transactions", "reservations", "queueEntries"])(
  "%s is queried by userId only by that user and admins",
  async (collectionName) => {
    const outcomes = await rules.collectOutcomes((database) =>
      getDocsFromServer(
        query(collection(database, collectionName), where("userId", "==", "owner")),
      ),
    );

    expect(outcomes).toEqual(allowOnly(["owner", ...ADMIN_CALLERS]));
  },
);

test("a non-member's reservation is read only by admins", async () => {
  await rules.writeDocuments({ "reservations/walk-in": { userId: null } });

  const outcomes = await rules.collectOutcomes((database) =>
    getDocFromServer(doc(database, "reservations/walk-in")),
  );

  expect(outcomes).toEqual(allowOnly(ADMIN_CALLERS));
});

test.each([
  ["userPhotos/otherGuest", ["otherGuest", ...ADMIN_CALLERS]],
  ["queues/2030-01-01", SIGNED_IN_CALLERS],
])("%s is readable before it exists", async (path, expectedCallers) => {
  const outcomes = await rules.collectOutcomes((database) => getDocFromServer(doc(database, path)));

  expect(outcomes).toEqual(allowOnly(expectedCallers));
});
