import { newPasswordSchema, passwordSchema } from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import { coreRefusals } from "../core/coreRefusals.js";
import { parseSnapshot } from "../core/documents.js";
import { addPasswordChange, getUserReference } from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";
import { createSignInToken, revokeRefreshTokens } from "./authUsers.js";
import { assertCallerPassword, isCallerPassword } from "./callerPassword.js";
import { hashPassword } from "./passwords.js";

export const changePassword = {
  access: "signedIn",
  schema: v.object({
    newPassword: newPasswordSchema,
    currentPassword: v.nullish(v.union([v.literal(""), passwordSchema]), ""),
  }),
  handler: async ({ newPassword, currentPassword }, context) => {
    const { database, auth, caller } = context;
    if (!caller.mustChangePassword) {
      await assertCallerPassword(context, currentPassword);
    }
    if (await isCallerPassword(context, newPassword)) {
      throw accountRefusals.passwordUnchanged();
    }
    const passwordHash = await hashPassword(newPassword);
    await database.runTransaction(async (transaction) => {
      const user = parseSnapshot(await transaction.get(getUserReference(database, caller.id)));
      // A reset or a disabling that landed while the password was being hashed must win.
      if (!user || user.sessionsValidFrom !== caller.sessionsValidFrom) {
        throw coreRefusals.sessionRevoked();
      }
      addPasswordChange(transaction, context, {
        userId: caller.id,
        passwordHash,
        mustChangePassword: false,
      });
    });
    await revokeRefreshTokens(auth, caller.id);
    return { customToken: await createSignInToken(context, caller) };
  },
};
