const ignoreAuthError = (ignoredCode) => (error) => {
  if (error.code !== ignoredCode) {
    throw error;
  }
};

/** A member who has never signed in has no Auth user. */
const ignoreMissingUser = ignoreAuthError("auth/user-not-found");

export const setRoleClaim = (auth, userId, role) =>
  auth.setCustomUserClaims(userId, { role }).catch(ignoreMissingUser);

export const revokeRefreshTokens = (auth, userId) =>
  auth.revokeRefreshTokens(userId).catch(ignoreMissingUser);

export const deleteAuthUser = (auth, userId) => auth.deleteUser(userId).catch(ignoreMissingUser);

/**
 * The role goes on the Auth user: a claim inside the custom token would outlive a demotion. The
 * token carries `verifiedAt` (epoch seconds), since it can be exchanged for an hour and `auth_time`
 * is the time of that exchange: one kept from before a password reset would start a valid session.
 */
export const createSignInToken = async ({ auth, now }, { id, role }) => {
  const authUser = await auth.getUser(id).catch(ignoreMissingUser);
  if (!authUser) {
    await auth.createUser({ uid: id }).catch(ignoreAuthError("auth/uid-already-exists"));
  }
  if (authUser?.customClaims?.role !== role) {
    await setRoleClaim(auth, id, role);
  }
  return auth.createCustomToken(id, { verifiedAt: Math.floor(now / 1000) });
};
