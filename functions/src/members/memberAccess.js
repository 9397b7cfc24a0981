import { idSchema } from "@khazri/domain/fieldSchemas";
import { getAccessLevel } from "@khazri/domain/roles";
import * as v from "valibot";
import {
  addPasswordChange,
  getRevocationTime,
  getUserReference,
} from "../accounts/accountDocuments.js";
import { revokeRefreshTokens, setRoleClaim } from "../accounts/authUsers.js";
import { createTemporaryPassword } from "../accounts/passwords.js";
import { clearThrottles } from "../accounts/throttle.js";
import { addAuditEvent } from "../core/audit.js";
import { readOtherMember } from "./memberChecks.js";

const createAuditedBatch = (context, member, details) => {
  const batch = context.database.batch();
  addAuditEvent(batch, context, {
    subjectId: member.id,
    subjectLabel: member.displayName,
    ...details,
  });
  return batch;
};

const commitMemberUpdate = (context, member, fields, outcome) =>
  createAuditedBatch(context, member, { outcome })
    .update(getUserReference(context.database, member.id), fields)
    .commit();

export const resetMemberPassword = {
  access: "manager",
  schema: v.object({ userId: idSchema }),
  handler: async ({ userId }, context) => {
    const member = await readOtherMember(context, userId);
    const { temporaryPassword, passwordHash } = await createTemporaryPassword();
    const batch = createAuditedBatch(context, member);
    addPasswordChange(batch, context, { userId, passwordHash, mustChangePassword: true });
    await batch.commit();
    await revokeRefreshTokens(context.auth, userId);
    // A member who forgot their password has often used up their attempts.
    await clearThrottles(context.database, member);
    return { temporaryPassword };
  },
};

export const setMemberDisabled = {
  access: "manager",
  schema: v.object({ userId: idSchema, disabled: v.boolean() }),
  handler: async ({ userId, disabled }, context) => {
    const member = await readOtherMember(context, userId);
    if (disabled) {
      const sessionsValidFrom = getRevocationTime(context.now);
      await commitMemberUpdate(context, member, { disabled, sessionsValidFrom }, "disabled");
      await revokeRefreshTokens(context.auth, userId);
    } else {
      await commitMemberUpdate(context, member, { disabled }, "enabled");
    }
  },
};

export const setMemberRole = {
  access: "manager",
  schema: v.object({
    userId: idSchema,
    role: v.picklist(["guest", "admin"]),
    isRestricted: v.nullish(v.boolean(), true),
  }),
  handler: async ({ userId, role, isRestricted }, context) => {
    const member = await readOtherMember(context, userId);
    // The claim goes first: the app refreshes its token when it sees the document change.
    await setRoleClaim(context.auth, userId, role);
    const fields = { role, isRestricted: role === "admin" && isRestricted };
    await commitMemberUpdate(context, member, fields, getAccessLevel(fields));
  },
};
