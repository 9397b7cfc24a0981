import { httpsCallable } from "firebase/functions";
import i18n from "@i18n/i18n";
import { awaitResponse } from "./awaitResponse";
import { getFirebaseClients } from "./firebase";

/** Calls a Cloud Function in the app's language. A Date in `request` is sent as an ISO string. */
const callFunction = async (functionName, request, { timeoutMs } = {}) => {
  // The SDK would send an undefined field as null; JSON omits it.
  const data = JSON.parse(JSON.stringify({ ...request, language: i18n.language }));
  const callable = httpsCallable(getFirebaseClients().functions, functionName);
  return (await awaitResponse(callable(data), timeoutMs)).data;
};

export default callFunction;
