import {
  inMemoryPersistence,
  onIdTokenChanged,
  setPersistence,
  signInWithCustomToken,
  signOut,
} from "firebase/auth";
import { awaitResponse } from "../awaitResponse";
import callFunction from "../callFunction";
import { getFirebaseClients } from "../firebase";

export const createSession = (request) => callFunction("createSession", request);

/** Resolves with the signed-in user's role claim and sign-in time (epoch milliseconds). */
export const fetchClaims = async ({ forcesRefresh = false } = {}) => {
  const user = getFirebaseClients().auth.currentUser;
  const { claims } = await awaitResponse(user.getIdTokenResult(forcesRefresh));
  return {
    userId: user.uid,
    roleClaim: claims.role ?? "guest",
    signedInAt: Number(claims.verifiedAt ?? claims.auth_time) * 1000,
  };
};

export const startAuthSession = async ({ customToken, rememberMe }) => {
  const { auth, authPersistence } = getFirebaseClients();
  await awaitResponse(setPersistence(auth, rememberMe ? authPersistence : inMemoryPersistence));
  await awaitResponse(signInWithCustomToken(auth, customToken));
  return fetchClaims();
};

export const endAuthSession = () => signOut(getFirebaseClients().auth);

/** Calls `onChange` with the user's id, or null, at start-up and on each new token. */
export const watchAuthUserId = (onChange) =>
  onIdTokenChanged(getFirebaseClients().auth, (user) => onChange(user?.uid ?? null));
