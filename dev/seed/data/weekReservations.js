import { RESERVATION_IDS } from "../seedIds.js";
import { getNightTime, getTonightSlot } from "../seedTimes.js";
import { REGULAR_IDS } from "./members.js";

const buildTonightRow = (userId, tableId, status, slotOffset, fields) => ({
  id: `tonight-${tableId}`,
  userId,
  tableId,
  status,
  slotOffset,
  ...fields,
});

const TONIGHT_ROWS = [
  buildTonightRow("elvin", "L6", "billCompleted", -2, {
    id: RESERVATION_IDS.tonightPaid,
    items: { "saffron-sour": 2, "cheese-board": 1, "tea-set": 1 },
    payment: { cardId: "elvin-card", amount: 10000 },
  }),
  buildTonightRow("murad", "T2", "seated", -2, {
    id: RESERVATION_IDS.tonightSeated,
    items: { prosecco: 2, "fruit-platter": 1 },
  }),
  buildTonightRow("timur", "V2", "seated", -1, {
    id: RESERVATION_IDS.tonightSeatedVip,
    guests: 8,
    items: { "brut-champagne": 3, "single-malt": 1, caviar: 1, "shisha-pomegranate": 2 },
  }),
  buildTonightRow("katya", "S2", "seated", -1, { items: { "provence-rose": 1, sturgeon: 2 } }),
  buildTonightRow(null, "S9", "seated", 0, {
    guestName: "Cavid Novruzov",
    guests: 3,
    items: { lager: 3, "lula-sliders": 2 },
  }),
  buildTonightRow("nigar", "T3", "confirmed", 1, {
    id: RESERVATION_IDS.tonightConfirmed,
    items: { "cremant-rose": 2, qutab: 2 },
  }),
  buildTonightRow("orxan", "T11", "confirmed", 2, { guests: 3 }),
  buildTonightRow("james", "C2", "confirmed", 2, { guests: 7, items: { gin: 2, "spritz-jug": 2 } }),
  buildTonightRow("gunel", "L1", "confirmed", 3, { guests: 5 }),
  buildTonightRow("zahra", "S6", "confirmed", 3, { items: { "bayan-shira": 1 } }),
  buildTonightRow(null, "L4", "confirmed", 4, {
    guestName: "Marta Rossi",
    guestPhone: "+994507712093",
  }),
  buildTonightRow("farid", "S12", "confirmed", 4),
  buildTonightRow("aysel", "S4", "pending", 2, {
    id: RESERVATION_IDS.tonightPending,
    guests: 6,
    note: "Rəfiqəmin ad günüdür, tortu şamlarla gətirə bilərsiniz?",
    items: { "birthday-cake": 1, prosecco: 2 },
  }),
  buildTonightRow("lala", "V5", "pending", 3, {
    id: RESERVATION_IDS.tonightPendingVip,
    guests: 8,
    note: "У одной гостьи аллергия на орехи. Можем немного опоздать.",
    items: { "brut-champagne": 2, "fruit-platter": 2 },
  }),
  buildTonightRow("sevinc", "L9", "cancelled", 1, { id: RESERVATION_IDS.tonightCancelled }),
];

/** One row per night, from tomorrow. T12 stays free, and leyla has T4 on the third night. */
const LATER_TABLE_IDS = [
  ["T2", "T3", "T11", "V2", "C1", "S3", "S8", "L2", "V4"],
  ["T1", "T10", "V3", "S1", "S13", "L5"],
  ["T2", "T11", "V1", "C2", "L8"],
  ["T3", "V2", "S7", "V6"],
  ["T1", "C3", "L3"],
  ["T10", "S2"],
];
const LATER_CLOCK_TIMES = ["23:00", "22:30", "00:00", "23:30", "01:00"];
const LATER_ORDERS = [{}, { prosecco: 2 }, { vodka: 1, "fruit-platter": 1 }, { "shisha-mint": 1 }];

const pickCyclically = (values, index) => values[index % values.length];

const listLaterReservations = (now) =>
  LATER_TABLE_IDS.flatMap((tableIds, nightIndex) =>
    tableIds.map((tableId, tableIndex) => ({
      id: `night-${nightIndex + 1}-${tableId}`,
      userId: pickCyclically(REGULAR_IDS, nightIndex * 5 + tableIndex),
      tableId,
      status: "confirmed",
      startAt: getNightTime(now, nightIndex + 1, pickCyclically(LATER_CLOCK_TIMES, tableIndex)),
      items: pickCyclically(LATER_ORDERS, nightIndex + tableIndex),
    })),
  );

export const listWeekReservations = (now) => [
  ...TONIGHT_ROWS.map(({ slotOffset, ...row }) => ({
    ...row,
    startAt: getTonightSlot(now, slotOffset),
  })),
  ...listLaterReservations(now),
];
