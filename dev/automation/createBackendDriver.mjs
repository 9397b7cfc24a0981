import { ROLLOVER_HOUR } from "@khazri/domain/businessDate";
import { FieldValue } from "firebase-admin/firestore";
import { parseSnapshot, readDocument } from "../../functions/src/core/documents.js";
import { seedQueue } from "../seed/seedClub.js";
import { connectBackend } from "../stack/connectBackend.mjs";
import { fetchFromEmulator } from "../stack/fetchFromEmulator.mjs";
import { firebaseConfig, HOST } from "../stack/settings.mjs";
import { TEST_PASSWORD } from "./signIn.mjs";

const FUNCTIONS_REGION = "europe-west3";

const postJson = async (url, body, headers) => {
  const response = await fetchFromEmulator(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...responseBody } = await response.json();
  if (error) {
    const message = `POST ${url} returned HTTP ${response.status}: ${error.message}`;
    throw Object.assign(new Error(message), { details: error.details });
  }
  return responseBody;
};

/** Returns what tests and scenes use to arrange and inspect the emulated backend. */
export const createBackendDriver = (ports) => {
  const backend = connectBackend(ports);
  const { database } = backend;
  const { projectId, apiKey } = firebaseConfig;
  const functionsUrl = `http://${HOST}:${ports.functionsPort}/${projectId}/${FUNCTIONS_REGION}`;
  const accountsUrl = `http://${HOST}:${ports.authPort}/identitytoolkit.googleapis.com/v1/accounts`;

  const callFunction = async (functionName, data, headers) => {
    const body = { data: { language: "en", ...data } };
    return (await postJson(`${functionsUrl}/${functionName}`, body, headers)).result;
  };

  const createIdToken = async (username) => {
    const { customToken } = await callFunction("createSession", {
      loginIdentifier: username,
      password: TEST_PASSWORD,
    });
    const { idToken } = await postJson(`${accountsUrl}:signInWithCustomToken?key=${apiKey}`, {
      token: customToken,
      returnSecureToken: true,
    });
    return idToken;
  };

  /** `filters` maps field names to required values. */
  const findDocuments = async (collectionPath, filters = {}) => {
    const query = Object.entries(filters).reduce(
      (filteredQuery, [field, value]) => filteredQuery.where(field, "==", value),
      database.collection(collectionPath),
    );
    return (await query.get()).docs.map(parseSnapshot);
  };

  const updateSettings = (settings) => database.doc("settings/reservation").update(settings);

  /** A member's saved language would override the language of the phone under test. */
  const clearSavedLanguages = async () => {
    const batch = database.batch();
    const users = await database.collection("users").select().get();
    users.forEach(({ ref }) => batch.update(ref, { language: FieldValue.delete() }));
    await batch.commit();
  };

  return {
    ...backend,
    reset: async () => {
      await backend.reset();
      await clearSavedLanguages();
    },
    callFunction,
    createIdToken,
    findDocuments,
    updateSettings,
    readDocument: (documentPath) => readDocument(database.doc(documentPath)),
    getUserId: async (username) => (await findDocuments("users", { username }))[0].id,

    /** Rejects with an error whose `details` are those of the refusal. */
    callFunctionAs: async (username, functionName, data) =>
      callFunction(functionName, data, {
        Authorization: `Bearer ${await createIdToken(username)}`,
      }),

    /** Makes the current time fall within opening hours, whatever the time of day. */
    openClubAllDay: async () => {
      await updateSettings({ openHour: ROLLOVER_HOUR, closeHour: ROLLOVER_HOUR, closedDates: [] });
      // After closing time, the sweep can expire the seeded queue before the update above.
      await seedQueue({ database });
    },
  };
};
