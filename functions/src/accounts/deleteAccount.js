import { passwordSchema } from "@khazri/domain/memberSchemas";
import { isRootUser } from "@khazri/domain/roles";
import * as v from "valibot";
import { deleteIfUnchanged, retryOnConflict } from "../core/conflicts.js";
import { removeUserFromQueue } from "../queue/removeUserFromQueue.js";
import { cancelUserBookings } from "../reservations/closeReservations.js";
import {
  getCredentialsReference,
  getLoginReference,
  getPhotoReference,
  getUserReference,
  listLogins,
} from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";
import { anonymizeRecords } from "./anonymizeRecords.js";
import { deleteAuthUser } from "./authUsers.js";
import { assertCallerPassword } from "./callerPassword.js";
import { clearThrottles } from "./throttle.js";

const assertNoOpenBill = async (database, userId) => {
  const { docs } = await database
    .collection("reservations")
    .where("userId", "==", userId)
    .where("status", "==", "seated")
    .limit(1)
    .get();
  if (docs.length > 0) {
    throw accountRefusals.openBill({ reservationId: docs[0].id });
  }
};

const deleteAccountDocuments = (database, userId) =>
  retryOnConflict(async () => {
    const userSnapshot = await getUserReference(database, userId).get();
    if (!userSnapshot.exists) {
      return;
    }
    const batch = database.batch();
    deleteIfUnchanged(batch, userSnapshot);
    batch.delete(getCredentialsReference(database, userId));
    batch.delete(getPhotoReference(database, userId));
    for (const login of listLogins(userSnapshot.data())) {
      batch.delete(getLoginReference(database, login));
    }
    await batch.commit();
  });

export const deleteAccount = {
  access: "member",
  schema: v.object({ password: passwordSchema }),
  handler: async ({ password }, context) => {
    const { database, auth, caller } = context;
    if (isRootUser(caller)) {
      throw accountRefusals.rootProtected();
    }
    await assertCallerPassword(context, password);
    await assertNoOpenBill(database, caller.id);

    // Every step can be repeated and the account goes last, so a failed deletion can be retried.
    await cancelUserBookings(context, caller.id);
    await anonymizeRecords(database, caller.id);
    await removeUserFromQueue(context, caller.id);
    await clearThrottles(database, caller);
    await deleteAuthUser(auth, caller.id);
    await deleteAccountDocuments(database, caller.id);
  },
};
