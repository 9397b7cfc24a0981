import { createHash } from "node:crypto";
import { applySettingsDefaults } from "@khazri/domain/settings";
import { convertTimestamps } from "@khazri/domain/timestamps";

/** Returns the snapshot's fields and `id`, with times in epoch milliseconds; null if missing. */
export const parseSnapshot = (snapshot) =>
  snapshot.exists ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;

export const readDocument = async (reference) => parseSnapshot(await reference.get());

export const getSettingsReference = (database) => database.doc("settings/reservation");

export const parseSettings = (snapshot) => applySettingsDefaults(snapshot.data());

export const readReservationSettings = async (database) =>
  parseSettings(await getSettingsReference(database).get());

/** Derives a document id from `parts`, so that a replayed request addresses the same document. */
export const deriveId = (...parts) =>
  createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 24);
