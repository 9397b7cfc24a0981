import { CARD_IDS, RESERVATION_IDS } from "../seedIds.js";
import { getNightTime } from "../seedTimes.js";

const LEYLA_RESERVATIONS = [
  {
    id: RESERVATION_IDS.leylaUpcoming,
    night: [3, "23:00"],
    tableId: "T4",
    status: "confirmed",
    items: { prosecco: 2, "fruit-platter": 1 },
  },
  {
    id: RESERVATION_IDS.leylaPaid,
    night: [-2, "23:30"],
    tableId: "T10",
    guests: 5,
    items: { prosecco: 2, "fruit-platter": 1, "cheese-board": 1, qutab: 1 },
    payment: { cardId: CARD_IDS.leylaBlue },
  },
  {
    id: RESERVATION_IDS.leylaDiscounted,
    night: [-16, "23:00"],
    tableId: "V1",
    guests: 8,
    note: "Ad günüdür, tortu gecə yarısı gətirin, zəhmət olmasa.",
    items: { "brut-champagne": 2, caviar: 1, "birthday-cake": 1, "fruit-platter": 1 },
    discount: 8500,
    serviceChargeCancelled: true,
    payment: { cardId: CARD_IDS.leylaGold },
  },
  { id: RESERVATION_IDS.leylaCancelled, night: [-23, "22:30"], tableId: "L2", status: "cancelled" },
  {
    id: RESERVATION_IDS.leylaRefunded,
    night: [-30, "22:30"],
    tableId: "S3",
    items: { madrasa: 2, sturgeon: 2 },
    payment: { cardId: CARD_IDS.leylaBlue, refundedAmount: 4500 },
  },
  { id: RESERVATION_IDS.leylaNoShow, night: [-44, "01:00"], tableId: "T1", status: "noShow" },
  {
    id: RESERVATION_IDS.leylaCancelledByClub,
    night: [-51, "23:00"],
    tableId: "C3",
    guests: 6,
    status: "cancelled",
    cancelledBy: "club",
    cancellationReason: "Güclü külək səbəbindən terras bağlıdır.",
  },
  {
    id: "leyla-split-payment",
    night: [-65, "00:30"],
    tableId: "L7",
    guests: 2,
    items: { "north-wind": 4, "shisha-apple": 1 },
    payment: { cardId: CARD_IDS.leylaViolet, amount: 12000 },
  },
  {
    id: "leyla-first-card-payment",
    night: [-86, "23:30"],
    tableId: "T2",
    items: { vodka: 1, prosecco: 1, "fruit-platter": 1 },
    payment: { cardId: CARD_IDS.leylaBlue },
  },
  {
    id: RESERVATION_IDS.leylaExpired,
    night: [-100, "02:00"],
    tableId: "S5",
    guests: 3,
    status: "cancelled",
    cancelledBy: "system",
  },
  {
    id: "leyla-till-payment",
    night: [-121, "22:00"],
    tableId: "C1",
    guests: 7,
    items: { "brut-champagne": 2, "provence-rose": 1, "shisha-signature": 1 },
  },
];

const ILQAR_RESERVATIONS = [
  {
    id: RESERVATION_IDS.ilqarPaid,
    night: [-12, "23:00"],
    tableId: "L3",
    items: { "ganja-brandy": 1, "feijoa-mule": 1 },
    payment: { cardId: CARD_IDS.ilqar },
  },
];

/** Returns the reservations of the members who have a test login. */
export const listMemberReservations = (now) =>
  Object.entries({ leyla: LEYLA_RESERVATIONS, ilqar: ILQAR_RESERVATIONS }).flatMap(
    ([userId, reservations]) =>
      reservations.map(({ night, ...reservation }) => ({
        userId,
        startAt: getNightTime(now, ...night),
        status: "billCompleted",
        ...reservation,
      })),
  );
