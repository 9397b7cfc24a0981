import { MINUTE_MS } from "@khazri/domain/businessDate";
import { FieldValue } from "firebase-admin/firestore";
import { runConditionalBatch, writeIfUnchanged } from "../core/conflicts.js";
import { deriveId } from "../core/documents.js";
import { listLogins } from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";

export const WINDOW_MS = 15 * MINUTE_MS;

/**
 * @typedef {object} Throttle At most `limit` attempts in any 15 minutes.
 * @property {string} subject What is protected, such as a login. Stored only as a hash.
 * @property {string} [clientAddress] Counts this address separately.
 * @property {number} limit
 */

export const getLoginSubject = (login) => `login:${login}`;

export const getUserSubject = (userId) => `user:${userId}`;

const getThrottleReference = (database, { subject, clientAddress }) =>
  database.doc(`throttles/${deriveId(subject, clientAddress)}`);

const listRecentAttempts = (snapshot, now) =>
  (snapshot.get("attemptTimes") ?? []).filter((time) => time > now - WINDOW_MS);

export const createThrottleRefusal = (retryAfterMs) =>
  accountRefusals.tooManyAttempts({ retryAfterMinutes: Math.ceil(retryAfterMs / MINUTE_MS) });

/** Counts an attempt before it runs, so parallel requests cannot pass a limit; or refuses it. */
export const recordAttempt = ({ database, now }, throttles) =>
  runConditionalBatch({ database }, async (batch, reader) => {
    const snapshots = await reader.getAll(
      ...throttles.map((throttle) => getThrottleReference(database, throttle)),
    );
    throttles.forEach(({ subject, limit }, index) => {
      const attemptTimes = listRecentAttempts(snapshots[index], now);
      if (attemptTimes.length >= limit) {
        throw createThrottleRefusal(Math.min(...attemptTimes) + WINDOW_MS - now);
      }
      writeIfUnchanged(batch, snapshots[index], {
        subjectHash: deriveId(subject),
        attemptTimes: [...attemptTimes, now],
        expiresAt: new Date(now + WINDOW_MS),
      });
    });
  });

/** Takes back this request's attempt, for throttles that count only failures. */
export const withdrawAttempt = ({ database, now }, throttles) => {
  const batch = database.batch();
  for (const throttle of throttles) {
    batch.set(
      getThrottleReference(database, throttle),
      { attemptTimes: FieldValue.arrayRemove(now), expiresAt: new Date(now + WINDOW_MS) },
      { merge: true },
    );
  }
  return batch.commit();
};

/** Forgets the attempts on the password of `user`, under each login and from every address. */
export const clearThrottles = async (database, user) => {
  const subjects = [...listLogins(user).map(getLoginSubject), getUserSubject(user.id)];
  const subjectHashes = subjects.map((subject) => deriveId(subject));
  const { docs } = await database
    .collection("throttles")
    .where("subjectHash", "in", subjectHashes)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
};
