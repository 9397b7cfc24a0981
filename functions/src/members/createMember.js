import { idSchema } from "@khazri/domain/fieldSchemas";
import { memberSchema } from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import {
  addAccount,
  getCredentialsReference,
  getUserReference,
} from "../accounts/accountDocuments.js";
import { createTemporaryPassword } from "../accounts/passwords.js";
import { addAuditEvent } from "../core/audit.js";
import { retryOnConflict, writeIfUnchanged } from "../core/conflicts.js";
import { coreRefusals } from "../core/coreRefusals.js";
import { deriveId } from "../core/documents.js";
import { assertLoginsAvailable } from "./memberChecks.js";

export const createMember = {
  access: "admin",
  schema: v.object({ clientRequestId: idSchema, ...memberSchema.entries }),
  handler: ({ clientRequestId, ...member }, context) =>
    retryOnConflict(async () => {
      const { database, caller } = context;
      const userId = deriveId("member", caller.id, clientRequestId);
      const [userSnapshot, credentialsSnapshot] = await database.getAll(
        getUserReference(database, userId),
        getCredentialsReference(database, userId),
      );
      const isReplay = credentialsSnapshot.exists;
      // Otherwise the new person would be handed the password of the first one's account.
      if (isReplay && userSnapshot.get("phone") !== member.phone) {
        throw coreRefusals.requestIdReused({ clientRequestId });
      }
      // Once the account is in use, a replay must not act as a password reset.
      if (isReplay && !credentialsSnapshot.get("isUnclaimed")) {
        return { userId, temporaryPassword: null };
      }

      const { temporaryPassword, passwordHash } = await createTemporaryPassword();
      const batch = database.batch();
      if (isReplay) {
        writeIfUnchanged(batch, credentialsSnapshot, { passwordHash });
      } else {
        await assertLoginsAvailable(database, userId, member);
        addAccount(batch, context, {
          ...member,
          id: userId,
          passwordHash,
          mustChangePassword: true,
        });
        addAuditEvent(batch, context, { subjectId: userId, subjectLabel: member.displayName });
      }
      await batch.commit();
      return { userId, temporaryPassword };
    }),
};
