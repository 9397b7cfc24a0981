import { createSearchTokens } from "@khazri/domain/search";
import { addAccount, getUserReference } from "../../functions/src/accounts/accountDocuments.js";
import { hashTemporaryPassword } from "../../functions/src/accounts/passwords.js";
import { addMemberCard } from "../../functions/src/cards/cardDocuments.js";
import { splitIntoChunks } from "../../functions/src/core/chunks.js";
import { OperatorError } from "../support/operatorError.js";

/** About 450 writes, with one card a member. */
const MEMBERS_PER_BATCH = 64;

const addMember = async (batch, context, plan, passwordsByPhone) => {
  const { member, userId, isNew, user, storedCardNumbers, newCards } = plan;
  const cardNumbers = [...storedCardNumbers, ...newCards.map(({ cardNumber }) => cardNumber)];
  if (isNew) {
    const { displayName, phone, username } = member;
    addAccount(batch, context, {
      id: userId,
      displayName,
      phone,
      username,
      cardNumbers,
      mustChangePassword: true,
      passwordHash: await hashTemporaryPassword(passwordsByPhone.get(phone)),
    });
  } else {
    batch.update(getUserReference(context.database, userId), {
      searchTokens: createSearchTokens(user, cardNumbers),
    });
  }
  newCards.forEach(({ cardNumber, balance, purchasedAt }, index) =>
    addMemberCard(batch, context, {
      userId,
      cardNumber,
      purchasedAt,
      cardIndex: storedCardNumbers.length + index,
      openingBalance: balance,
    }),
  );
};

/**
 * A member commits together with their cards and top-ups, so an interruption leaves each member
 * either complete or absent.
 *
 * @param {import("./planImport.js").MemberPlan[]} plans
 */
export const writeMembers = async (context, plans, { passwordsByPhone, onProgress }) => {
  let writtenCount = 0;
  for (const chunk of splitIntoChunks(plans, MEMBERS_PER_BATCH)) {
    const batch = context.database.batch();
    await Promise.all(chunk.map((plan) => addMember(batch, context, plan, passwordsByPhone)));
    await batch.commit().catch((error) => {
      throw new OperatorError(
        `Stopped after ${writtenCount} of ${plans.length} members. Run the same command to resume.`,
        [error.message],
      );
    });
    writtenCount += chunk.length;
    onProgress(writtenCount);
  }
};
