import { ROOT_USERNAME } from "@khazri/domain/roles";
import {
  addAccount,
  addPasswordChange,
  getLoginReference,
} from "../functions/src/accounts/accountDocuments.js";
import { revokeRefreshTokens } from "../functions/src/accounts/authUsers.js";
import { hashPassword } from "../functions/src/accounts/passwords.js";
import { clearThrottles } from "../functions/src/accounts/throttle.js";
import { readDocument } from "../functions/src/core/documents.js";
import { readNewPassword } from "./members/readNewPassword.js";
import { OperatorError } from "./support/operatorError.js";
import { runOperatorScript } from "./support/runOperatorScript.js";

const createRoot = async (context, rootLogin) => {
  if (rootLogin) {
    throw new OperatorError("User root exists. Pass --reset-password to replace its password.");
  }
  const passwordHash = await hashPassword(await readNewPassword());
  const batch = context.database.batch();
  addAccount(batch, context, {
    id: ROOT_USERNAME,
    username: ROOT_USERNAME,
    displayName: "Administrator",
    role: "admin",
    passwordHash,
  });
  await batch.commit();
  console.log("Created user root. Sign in to the app with the username root.");
};

const resetRootPassword = async (context, rootLogin) => {
  if (!rootLogin) {
    throw new OperatorError("User root does not exist. Run without --reset-password to create it.");
  }
  const { userId } = rootLogin;
  const passwordHash = await hashPassword(await readNewPassword());
  const batch = context.database.batch();
  // The prompt can stay open for minutes, so the script's start time would spare newer sessions.
  const changeContext = { ...context, now: Date.now() };
  addPasswordChange(batch, changeContext, { userId, passwordHash, mustChangePassword: false });
  await batch.commit();
  await revokeRefreshTokens(context.auth, userId);
  await clearThrottles(context.database, { id: userId, username: ROOT_USERNAME });
  console.log("Replaced the password of user root and revoked its sessions.");
};

await runOperatorScript({
  usage: "npm run create:root -- --project ID [--emulator] [--reset-password]",
  options: { "reset-password": { type: "boolean", default: false } },
  run: async ({ values, ...context }) => {
    const rootLogin = await readDocument(getLoginReference(context.database, ROOT_USERNAME));
    const runCommand = values["reset-password"] ? resetRootPassword : createRoot;
    await runCommand(context, rootLogin);
  },
});
