import { getBusinessDate, MINUTE_MS } from "@khazri/domain/businessDate";
import { getAvailabilityId } from "@khazri/domain/tableStatus";
import { CARD_IDS, RESERVATION_IDS } from "../seedIds.js";
import { getNightDate, getNightTime, getRecentTime } from "../seedTimes.js";
import { MEMBERS } from "./members.js";

export const listQueueEntries = (now) =>
  [
    { userId: "tural", guestCount: 3 },
    { guestName: "Samir Əhmədov", guestPhone: "+994558264017", guestCount: 2 },
    { userId: "sevinc", guestCount: 4 },
  ].map((party, index) => ({
    joinedAt: getRecentTime(now, 18 - index * 7),
    ...party,
  }));

// Tomorrow has a held and a blocked table too, since it is the first bookable night after closing.

export const listBlockedTables = (now) =>
  [0, 1].map((nightOffset) => ({
    businessDate: getNightDate(now, nightOffset),
    tableId: "S10",
    status: "unavailable",
    isBlocked: true,
  }));

/** The holds last until their night ends, so that they stay on the map. */
export const listHolds = (now) =>
  ["kamran", "tural"].map((userId, nightOffset) => ({
    userId,
    holdId: `${userId}-hold`,
    tableId: "T9",
    businessDate: getNightDate(now, nightOffset),
    startedAt: now,
    expiresAt: getNightTime(now, nightOffset + 1, "12:00"),
  }));

const buildAuditEvent = (actorId, action, at, subject) => ({
  id: `${action}-${subject.subjectId}`,
  actorId,
  actorName: MEMBERS.find(({ id }) => id === actorId).displayName,
  action,
  amount: null,
  businessDate: getBusinessDate(at),
  at,
  ...subject,
});

const describeReservation = ({ id, tableLabel }) => ({ subjectId: id, subjectLabel: tableLabel });

const listVisitEvents = (reservation) => {
  const { checkedInAt, completedAt, total } = reservation;
  const subject = describeReservation(reservation);
  return [
    checkedInAt && buildAuditEvent("door", "checkInReservation", checkedInAt, subject),
    completedAt &&
      buildAuditEvent("door", "completeBill", completedAt, { ...subject, amount: total }),
  ].filter(Boolean);
};

export const listAuditEvents = (now, reservations) => {
  const discounted = reservations.find(({ id }) => id === RESERVATION_IDS.leylaDiscounted);
  return [
    ...reservations
      .filter(({ startAt }) => startAt > getNightTime(now, -20, "12:00"))
      .flatMap(listVisitEvents),
    buildAuditEvent("manager", "adjustBill", discounted.completedAt - MINUTE_MS, {
      ...describeReservation(discounted),
      amount: discounted.discount + discounted.serviceCharge,
    }),
    buildAuditEvent("manager", "topUpCard", getNightTime(now, -3, "22:15"), {
      subjectId: CARD_IDS.leylaBlue,
      subjectLabel: "Leyla Məmmədova •••• 4821",
      amount: 50000,
    }),
    buildAuditEvent("manager", "setTableBlocked", getRecentTime(now, 95), {
      subjectId: getAvailabilityId(getBusinessDate(now), "S10"),
      subjectLabel: "S10",
      outcome: "blocked",
    }),
    buildAuditEvent("door", "setMenuItemAvailability", getRecentTime(now, 40), {
      subjectId: "vintage-champagne",
      subjectLabel: "Vintage champagne",
      outcome: "soldOut",
    }),
    buildAuditEvent("door", "createMember", getRecentTime(now, 70), {
      subjectId: "newcomer",
      subjectLabel: "Fidan Hüseynli",
    }),
  ];
};
