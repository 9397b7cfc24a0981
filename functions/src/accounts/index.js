export { changePassword } from "./changePassword.js";
export { createSession } from "./createSession.js";
export { deleteAccount } from "./deleteAccount.js";
export { getServerTime } from "./getServerTime.js";
export { removeProfilePhoto, setProfilePhoto } from "./profilePhoto.js";
export { reportCrash } from "./reportCrash.js";
