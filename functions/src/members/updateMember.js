import { idSchema } from "@khazri/domain/fieldSchemas";
import { memberSchema, usernameSchema } from "@khazri/domain/memberSchemas";
import { ACTIVE_STATUSES } from "@khazri/domain/reservationStatus";
import { createSearchTokens } from "@khazri/domain/search";
import * as v from "valibot";
import { getLoginReference, listLogins } from "../accounts/accountDocuments.js";
import { readCardNumbers } from "../cards/cardNumbers.js";
import { addAuditEvent } from "../core/audit.js";
import { retryOnConflict, writeIfUnchanged } from "../core/conflicts.js";
import { assertLoginsAvailable, readEditableMember } from "./memberChecks.js";

const queryActiveReservations = (database, userId) =>
  database
    .collection("reservations")
    .where("userId", "==", userId)
    .where("status", "in", ACTIVE_STATUSES);

const addLoginChanges = (batch, database, { member, profile }) => {
  const oldLogins = listLogins(member);
  const newLogins = listLogins(profile);
  for (const removedLogin of oldLogins.filter((login) => !newLogins.includes(login))) {
    batch.delete(getLoginReference(database, removedLogin));
  }
  for (const addedLogin of newLogins.filter((login) => !oldLogins.includes(login))) {
    batch.create(getLoginReference(database, addedLogin), { userId: member.id });
  }
};

export const updateMember = {
  access: "manager",
  // An absent username is kept; a blank or null one is removed.
  schema: v.object({
    userId: idSchema,
    ...memberSchema.entries,
    username: v.optional(usernameSchema),
  }),
  handler: ({ userId, ...changes }, context) =>
    retryOnConflict(async () => {
      const { database } = context;
      const { snapshot, member } = await readEditableMember(database, userId);
      const { displayName, phone, username = member.username ?? null } = changes;
      const profile = { displayName, phone, username };
      await assertLoginsAvailable(database, userId, profile);
      const cardNumbers = await readCardNumbers(database, userId);
      const reservations = await queryActiveReservations(database, userId).get();

      const batch = database.batch();
      writeIfUnchanged(batch, snapshot, {
        ...profile,
        searchTokens: createSearchTokens(profile, cardNumbers),
      });
      addLoginChanges(batch, database, { member, profile });
      // The door finds and phones a party by the copies on its reservation.
      for (const { ref } of reservations.docs) {
        batch.update(ref, { guestName: displayName, guestPhone: phone });
      }
      addAuditEvent(batch, context, { subjectId: userId, subjectLabel: displayName });
      await batch.commit();
    }),
};
