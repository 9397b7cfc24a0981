import { HOUR_MS } from "@khazri/domain/businessDate";
import { addAccount } from "../../functions/src/accounts/accountDocuments.js";
import { hashPassword } from "../../functions/src/accounts/passwords.js";
import { importClub } from "../../scripts/club/importClub.js";
import { buildCardDocuments, buildPaymentEntry } from "./builders/buildCardDocuments.js";
import { buildQueueDocuments, buildQueueEntry } from "./builders/buildQueueDocuments.js";
import { buildReservation } from "./builders/buildReservation.js";
import {
  buildAvailabilityDocument,
  buildHoldDocuments,
  buildReservationDocuments,
} from "./builders/buildReservationDocuments.js";
import { commitDocuments, toDocument } from "./builders/documents.js";
import { ANNOUNCEMENTS } from "./data/announcements.js";
import { listCards } from "./data/cards.js";
import { listMemberReservations } from "./data/memberReservations.js";
import { MEMBERS } from "./data/members.js";
import {
  listAuditEvents,
  listBlockedTables,
  listHolds,
  listQueueEntries,
} from "./data/nightActivity.js";
import { listWeekReservations } from "./data/weekReservations.js";
import { club, readPhotoUrl, TEST_PASSWORD } from "./seedFiles.js";
import { getNightTime } from "./seedTimes.js";

/** Hashing is slow by design, so every account and every reseed shares one hash. */
let passwordHashPromise;

const getMemberContext = (userId, cards, now) => ({
  user: MEMBERS.find(({ id }) => id === userId),
  cards: cards.filter((card) => card.userId === userId),
  now,
});

const seedAccounts = async (database, cards, now) => {
  passwordHashPromise ??= hashPassword(TEST_PASSWORD);
  const passwordHash = await passwordHashPromise;
  const batch = database.batch();
  for (const { hasPhoto, ...member } of MEMBERS) {
    const ownCards = cards.filter(({ userId }) => userId === member.id);
    const createdAt = ownCards[0]?.purchasedAt ?? getNightTime(now, -1, "22:30");
    const cardNumbers = ownCards.map(({ cardNumber }) => cardNumber);
    addAccount(batch, { database, now: createdAt }, { ...member, passwordHash, cardNumbers });
    if (hasPhoto) {
      const photo = { photoUrl: readPhotoUrl(member.id), updatedAt: new Date(createdAt) };
      batch.set(database.doc(`userPhotos/${member.id}`), photo);
    }
  }
  await batch.commit();
};

const buildVisitDocuments = (cards, now) => {
  const visits = [...listMemberReservations(now), ...listWeekReservations(now)].map((options) => ({
    reservation: buildReservation(options, getMemberContext(options.userId, cards, now)),
    payment: options.payment,
  }));
  const listPaymentEntries = (card) =>
    visits
      .filter(({ payment }) => payment?.cardId === card.id)
      .map(({ reservation, payment }) => buildPaymentEntry(reservation, payment.refundedAmount));
  const reservations = visits.map(({ reservation }) => reservation);
  return [
    ...reservations.flatMap(buildReservationDocuments),
    ...cards.flatMap((card) =>
      buildCardDocuments({ ...card, entries: [...card.entries, ...listPaymentEntries(card)] }),
    ),
    ...listAuditEvents(now, reservations).map((event) => toDocument("auditEvents", event)),
  ];
};

const buildNightDocuments = (now) => [
  ...listBlockedTables(now).map(buildAvailabilityDocument),
  ...listHolds(now).flatMap(buildHoldDocuments),
  ...ANNOUNCEMENTS.map(({ hoursAgo, ...announcement }) =>
    toDocument("announcements", {
      ...announcement,
      imageUrl: null,
      sentAt: now - hoursAgo * HOUR_MS,
    }),
  ),
];

/** Writes tonight's three waiting parties. A repeated call restores any that have expired. */
export const seedQueue = ({ database, now = Date.now() }) =>
  commitDocuments(
    database,
    listQueueEntries(now).flatMap((options) =>
      buildQueueDocuments(buildQueueEntry(options, getMemberContext(options.userId, [], now))),
    ),
  );

/**
 * Writes the dev club into an empty project, with its nights placed around `now`.
 * It needs no Auth users: the server creates each at the first sign-in.
 */
export const seedClub = async ({ database, now = Date.now() }) => {
  const cards = listCards(now);
  await Promise.all([
    importClub({ database, club, now }),
    seedAccounts(database, cards, now),
    seedQueue({ database, now }),
    commitDocuments(database, [...buildVisitDocuments(cards, now), ...buildNightDocuments(now)]),
  ]);
};
