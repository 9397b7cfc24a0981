import { hasAdminRights, hasManagerRights, isSessionRevoked } from "@khazri/domain/roles";
import { coreRefusals } from "./coreRefusals.js";

/**
 * Returns the caller (their `users` document with `isAdmin` and `isManager`), or throws a Refusal.
 *
 * @param {"signedIn" | "member" | "admin" | "manager"} access
 * @param {object | null} user The caller's `users` document.
 * @param {object} token The decoded ID token.
 */
export const authorizeCaller = (access, user, token) => {
  if (user?.disabled) {
    throw coreRefusals.accountDisabled();
  }
  const signedInAt = (token.verifiedAt ?? token.auth_time) * 1000;
  if (!user || isSessionRevoked(user, signedInAt)) {
    throw coreRefusals.sessionRevoked();
  }
  if (user.mustChangePassword && access !== "signedIn") {
    throw coreRefusals.passwordChangeRequired();
  }
  const isAdmin = hasAdminRights(user, token.role);
  const isManager = hasManagerRights(user, token.role);
  if ((access === "admin" || access === "manager") && !isAdmin) {
    throw coreRefusals.adminRequired();
  }
  if (access === "manager" && !isManager) {
    throw coreRefusals.managerRequired();
  }
  return { ...user, isAdmin, isManager };
};
