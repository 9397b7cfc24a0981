/** Parses "YYYY-MM-DD HH:mm" in Baku time to epoch milliseconds. */
export const parseBakuTime = (text) => Date.parse(`${text.replace(" ", "T")}:00+04:00`);

export const toIsoTime = (bakuTimeText) => new Date(parseBakuTime(bakuTimeText)).toISOString();

export const buildUser = (id, overrides) => ({
  id,
  username: id,
  displayName: `Member ${id}`,
  phone: "+994505550000",
  role: "guest",
  ...overrides,
});

export const buildTable = (label, overrides) => ({
  id: label,
  hallId: "main",
  label,
  kind: "table",
  shape: "round",
  seats: 6,
  minSpend: 25000,
  status: "free",
  ...overrides,
});

export const buildMemberCard = (id, overrides) => ({
  id,
  gradientFrom: "#3B86C9",
  gradientTo: "#1B1F5E",
  balance: 0,
  purchasedAt: new Date("2026-03-03T18:00:00Z"),
  isPrimary: true,
  blocked: false,
  ...overrides,
});

export const guest = buildUser("leyla", { displayName: "Leyla Məmmədova", phone: "+994501234567" });
export const otherGuest = buildUser("ilqar", {
  displayName: "İlqar Qasımov",
  phone: "+994552345678",
});
export const manager = buildUser("manager", { role: "admin", isRestricted: false });
export const doorHost = buildUser("door", { role: "admin", isRestricted: true });
export const root = buildUser("root", { role: "admin", isRestricted: false });

const CLUB_FIXTURE = {
  settings: [
    { id: "reservation", mobileReservationEnabled: true },
    { id: "venue", name: "Xəzri", address: "Neftçilər prospekti", phone: "+994124040404" },
  ],
  halls: [{ id: "main", name: "Main", sortOrder: 0, width: 350, height: 440 }],
  tables: [
    buildTable("T12"),
    buildTable("T1", { seats: 4, minSpend: 30000 }),
    buildTable("T2"),
    buildTable("T3"),
    buildTable("T13", { status: "unavailable" }),
    buildTable("V1", { kind: "vip", shape: "rect", seats: 12, minSpend: 90000 }),
  ],
  menuItems: [
    { id: "platter", name: "Fruit platter", category: "Food", price: 5000, available: true },
    { id: "prosecco", name: "Prosecco", category: "Sparkling", price: 9000, available: true },
    { id: "vintage", name: "Vintage", category: "Sparkling", price: 65000, available: false },
  ],
  users: [guest, otherGuest, manager, doorHost, root],
  memberCards: [
    buildMemberCard("leyla-card", { userId: guest.id, cardNumber: "9940120077334821" }),
    buildMemberCard("ilqar-card", { userId: otherGuest.id, cardNumber: "9940120077330937" }),
  ],
};

/** Writes `{ collectionName: [{ id, ...fields }] }` in one batch. */
export const writeDocuments = (database, documentsByCollection) => {
  const batch = database.batch();
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (const { id, ...fields } of documents) {
      batch.set(database.collection(collectionName).doc(id), fields);
    }
  }
  return batch.commit();
};

/** Open 22 to 4, 14 days ahead, 10% service, at most 8 guests, no auto-confirm. */
export const writeClubFixture = (database) => writeDocuments(database, CLUB_FIXTURE);
