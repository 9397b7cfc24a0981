export const ROOT_USERNAME = "root";

export const isRootUser = (user) => user.username === ROOT_USERNAME;

/** Admin rights need the stored role and the token's claim, so a demotion acts at once. */
export const hasAdminRights = (user, roleClaim) => user.role === "admin" && roleClaim === "admin";

export const hasManagerRights = (user, roleClaim) =>
  hasAdminRights(user, roleClaim) && !user.isRestricted;

/** @returns {"guest" | "staff" | "manager"} Staff are restricted admins. */
export const getAccessLevel = ({ role, isRestricted }) => {
  if (role !== "admin") {
    return "guest";
  }
  return isRestricted ? "staff" : "manager";
};

/** @param {number} signedInAt When the session began, in epoch milliseconds. */
export const isSessionRevoked = (user, signedInAt) => signedInAt < (user.sessionsValidFrom ?? 0);
