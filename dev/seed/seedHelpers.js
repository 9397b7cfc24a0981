import { randomInt, randomUUID } from "node:crypto";
import { ROLLOVER_HOUR } from "@khazri/domain/businessDate";
import { getDefaultGradientName } from "@khazri/domain/cards";
import { createSearchTokens } from "@khazri/domain/search";
import { parseSnapshot, readDocument } from "../../functions/src/core/documents.js";
import { buildCardDocuments } from "./builders/buildCardDocuments.js";
import { buildQueueDocuments, buildQueueEntry } from "./builders/buildQueueDocuments.js";
import { buildReservation } from "./builders/buildReservation.js";
import { buildReservationDocuments } from "./builders/buildReservationDocuments.js";
import { commitDocuments, toDocument } from "./builders/documents.js";
import { getNightTime, getTonightSlot } from "./seedTimes.js";

// Each helper adds to a seeded club, and takes `{ database, now? }` first.

const readMemberContext = async ({ database, now = Date.now() }, userId) => {
  if (!userId) {
    return { cards: [], now };
  }
  const user = await readDocument(database.doc(`users/${userId}`));
  const { docs } = await database.collection("memberCards").where("userId", "==", userId).get();
  return { user, cards: docs.map(parseSnapshot), now };
};

const getDefaultStartTime = (status, now) => {
  if (status === "noShow") {
    return getNightTime(now, -1, "23:00");
  }
  return getTonightSlot(now, status === "seated" || status === "billCompleted" ? 0 : 2);
};

/**
 * Adds a reservation, by default a confirmed one on T12 tonight, and resolves with it.
 * A completed bill is paid at the till. The table must be free on that night.
 *
 * @param {object} options `userId`, and any of buildReservation's options but `payment`.
 */
export const addReservation = async (context, { status = "confirmed", ...options }) => {
  const memberContext = await readMemberContext(context, options.userId);
  const startAt = getDefaultStartTime(status, memberContext.now);
  const reservation = buildReservation(
    { id: randomUUID(), tableId: "T12", status, startAt, ...options },
    memberContext,
  );
  await commitDocuments(context.database, buildReservationDocuments(reservation));
  return reservation;
};

/** Adds a card whose `balance` (qəpik) is one top-up. Resolves with `{ id, cardNumber }`. */
export const addCard = async (context, { balance = 0, ...options }) => {
  const { user, cards, now } = await readMemberContext(context, options.userId);
  const card = {
    id: randomUUID(),
    cardNumber: `99401299${randomInt(1e7, 1e8)}`,
    gradientName: getDefaultGradientName(cards.length),
    isPrimary: cards.length === 0,
    purchasedAt: now,
    entries: balance > 0 ? [{ type: "topup", amount: balance, at: now }] : [],
    ...options,
  };
  const cardNumbers = [...cards, card].map(({ cardNumber }) => cardNumber);
  await commitDocuments(context.database, [
    ...buildCardDocuments(card),
    toDocument("users", { id: user.id, searchTokens: createSearchTokens(user, cardNumbers) }),
  ]);
  return { id: card.id, cardNumber: card.cardNumber };
};

/**
 * Adds a party to tonight's queue, by default waiting at its end. Resolves with the entry.
 *
 * @param {object} options `userId` or `guestName`, and any field of a queue entry.
 */
export const addQueueEntry = async (context, options) => {
  const queueEntry = buildQueueEntry(options, await readMemberContext(context, options.userId));
  await commitDocuments(context.database, buildQueueDocuments(queueEntry));
  return queueEntry;
};

/** Makes the queue and tonight's booking available at any time of day. */
export const openClubAllDay = ({ database }) =>
  database
    .doc("settings/reservation")
    .update({ openHour: ROLLOVER_HOUR, closeHour: ROLLOVER_HOUR });
