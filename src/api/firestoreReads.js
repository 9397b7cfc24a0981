import { collection, doc, getDocsFromServer, onSnapshot, query } from "firebase/firestore";
import { convertTimestamps } from "@khazri/domain/timestamps";
import { toApiError } from "./ApiError";
import { awaitResponse } from "./awaitResponse";
import { getFirebaseClients } from "./firebase";

/** @typedef {{ onData(data: unknown): void, onError(error: Error): void }} Observer */

const parseDocument = (snapshot) =>
  snapshot.exists() ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;

const parseDocuments = (snapshot) => snapshot.docs.map(parseDocument);

/** Offline, the SDK delivers an empty snapshot from its own cache, which must not replace ours. */
const watchServerSnapshots = (source, parseSnapshot, { onData, onError }) =>
  onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) {
        onData(parseSnapshot(snapshot));
      }
    },
    (error) => onError(toApiError(error)),
  );

export const getDocumentReference = (path) => doc(getFirebaseClients().database, path);

export const buildQuery = (collectionName, ...constraints) =>
  query(collection(getFirebaseClients().database, collectionName), ...constraints);

/** Delivers the document, or null if it does not exist. Returns the function that stops it. */
export const watchDocument = (path, observer) =>
  watchServerSnapshots(getDocumentReference(path), parseDocument, observer);

export const watchQuery = (source, observer) =>
  watchServerSnapshots(source, parseDocuments, observer);

export const fetchQuery = async (source) =>
  parseDocuments(await awaitResponse(getDocsFromServer(source)));
