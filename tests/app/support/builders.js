import { getBusinessDate } from "@khazri/domain/businessDate";
import { applySettingsDefaults } from "@khazri/domain/settings";
import { calculateTotals } from "@khazri/domain/totals";
import { parseBakuTime } from "../../functions/support/clubFixture";

export { parseBakuTime };

/** The clock at the start of every app test: a Saturday afternoon. */
export const NOW = parseBakuTime("2027-01-16 15:00");

export const buildProfile = (overrides) => ({
  id: "leyla",
  username: "leyla",
  displayName: "Leyla Məmmədova",
  phone: "+994501234567",
  role: "guest",
  notificationsEnabled: true,
  ...overrides,
});

export const buildManagerProfile = (overrides) =>
  buildProfile({
    id: "manager",
    username: "manager",
    displayName: "Nigar Əliyeva",
    role: "admin",
    ...overrides,
  });

export const buildVenue = (overrides) => ({
  id: "venue",
  name: "Xəzri",
  address: "Neftçilər prospekti",
  phone: "+994124040404",
  latitude: 40.3661,
  longitude: 49.8372,
  ...overrides,
});

export const buildSettings = (overrides) =>
  applySettingsDefaults({ mobileReservationEnabled: true, ...overrides });

export const buildHall = (overrides) => ({
  id: "main",
  name: "Main",
  sortOrder: 0,
  width: 350,
  height: 440,
  ...overrides,
});

export const buildTable = (label = "T12", overrides) => ({
  id: label,
  hallId: "main",
  label,
  kind: "table",
  shape: "round",
  seats: 6,
  x: 20,
  y: 80,
  w: 48,
  h: 48,
  minSpend: 25000,
  status: "free",
  ...overrides,
});

export const buildAvailability = (tableId, overrides) => ({
  id: `${overrides?.businessDate ?? "2027-01-16"}_${tableId}`,
  businessDate: "2027-01-16",
  tableId,
  status: "reserved",
  ...overrides,
});

export const buildMenuItem = (overrides) => ({
  id: "prosecco",
  name: "Prosecco",
  category: "Sparkling",
  icon: "sparkling",
  price: 9000,
  available: true,
  sortOrder: 0,
  ...overrides,
});

export const buildMemberCard = (overrides) => ({
  id: "card-1",
  userId: "leyla",
  cardNumber: "9940120077334821",
  gradientFrom: "#3B86C9",
  gradientTo: "#1B1F5E",
  balance: 42050,
  purchasedAt: parseBakuTime("2026-03-03 22:00"),
  isPrimary: true,
  blocked: false,
  ...overrides,
});

export const buildOrderLine = (overrides) => ({
  lineId: "prosecco",
  kind: "menu",
  menuItemId: "prosecco",
  name: "Prosecco",
  qty: 2,
  unitPrice: 9000,
  ...overrides,
});

/** The totals and `businessDate` follow the given fields. */
export const buildReservation = (overrides) => {
  const fields = {
    id: "reservation-1",
    userId: "leyla",
    guestName: "Leyla Məmmədova",
    guestPhone: "+994501234567",
    guests: 4,
    tableId: "T12",
    tableLabel: "T12",
    tableKind: "table",
    tableSeats: 6,
    hallId: "main",
    hall: { name: "Main" },
    minSpend: 25000,
    startAt: parseBakuTime("2027-01-16 23:00"),
    createdAt: parseBakuTime("2027-01-14 12:00"),
    status: "confirmed",
    qrToken: "qr-token-1",
    entryCode: "7KQ2MX",
    barcode: null,
    orderLines: [buildOrderLine()],
    serviceChargePct: 10,
    ...overrides,
  };
  return { businessDate: getBusinessDate(fields.startAt), ...calculateTotals(fields), ...fields };
};

export const buildTransaction = (overrides) => ({
  id: "transaction-1",
  userId: "leyla",
  cardId: "card-1",
  type: "topup",
  amount: 50000,
  at: parseBakuTime("2027-01-08 22:15"),
  businessDate: "2027-01-08",
  ...overrides,
});

export const buildQueueEntry = (overrides) => ({
  id: "entry-1",
  userId: "leyla",
  guestName: "Leyla Məmmədova",
  guestPhone: "+994501234567",
  businessDate: "2027-01-16",
  guestCount: 4,
  state: "waiting",
  joinedAt: parseBakuTime("2027-01-16 22:30"),
  calledAt: null,
  ...overrides,
});

export const buildAnnouncement = (overrides) => ({
  id: "announcement-1",
  title: "Caspian Sessions",
  body: "Deep house until the sun comes up",
  sentAt: parseBakuTime("2027-01-15 18:00"),
  ...overrides,
});
