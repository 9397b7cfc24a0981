import { FieldValue } from "firebase-admin/firestore";
import { deriveId } from "../core/documents.js";
import { createThrottleRefusal, WINDOW_MS } from "./throttle.js";

// Counts failed sign-ins from one address over all logins, per quarter of an hour on the clock. The
// counter has no precondition, so the guests behind the club's Wi-Fi never conflict; parallel
// requests can pass the limit by their number.

const MAX_FAILURE_COUNT = 300;

const getWindowEndTime = (now) => now - (now % WINDOW_MS) + WINDOW_MS;

const getCounterReference = ({ database, clientAddress, now }) =>
  database.doc(`throttles/${deriveId("address", clientAddress, getWindowEndTime(now))}`);

export const assertAddressAllowed = async (context) => {
  const snapshot = await getCounterReference(context).get();
  if (snapshot.get("failureCount") >= MAX_FAILURE_COUNT) {
    throw createThrottleRefusal(getWindowEndTime(context.now) - context.now);
  }
};

export const recordAddressFailure = (context) =>
  getCounterReference(context).set(
    { failureCount: FieldValue.increment(1), expiresAt: new Date(getWindowEndTime(context.now)) },
    { merge: true },
  );
