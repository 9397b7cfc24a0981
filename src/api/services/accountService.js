import { updateDoc } from "firebase/firestore";
import callFunction from "../callFunction";
import { getDocumentReference, watchDocument } from "../firestoreReads";

export const watchProfile = ({ userId }, observer) => watchDocument(`users/${userId}`, observer);

export const watchProfilePhoto = ({ userId }, observer) =>
  watchDocument(`userPhotos/${userId}`, observer);

/** The app's only direct write. Offline, the SDK sends it on reconnect. */
export const savePreferences = (userId, { announcementsReadAt, ...preferences }) =>
  updateDoc(getDocumentReference(`users/${userId}`), {
    ...preferences,
    ...(announcementsReadAt && { announcementsReadAt: new Date(announcementsReadAt) }),
  });

export const changePassword = (request) => callFunction("changePassword", request);
export const setProfilePhoto = (request) => callFunction("setProfilePhoto", request);
export const removeProfilePhoto = (request) => callFunction("removeProfilePhoto", request);
export const deleteAccount = (request) => callFunction("deleteAccount", request);
