import { hasAdminRights, hasManagerRights } from "@khazri/domain/roles";
import { getSystemLanguage } from "@i18n/systemLanguage";

export const selectSession = (state) => state.session;
export const selectIsSignedIn = (state) => state.session.isSignedIn;
export const selectUserId = (state) => state.session.userId;
export const selectIsOffline = (state) => state.connection.status === "offline";

/** Undefined until it is loaded; null if the account no longer exists. */
export const selectProfile = (state) => state.resources.profile?.data;

export const selectIsAdmin = (state) =>
  hasAdminRights(selectProfile(state) ?? {}, state.session.roleClaim);

export const selectIsManager = (state) =>
  hasManagerRights(selectProfile(state) ?? {}, state.session.roleClaim);

export const selectMustChangePassword = (state) =>
  Boolean(selectProfile(state)?.mustChangePassword);

export const selectAreNotificationsEnabled = (state) =>
  selectProfile(state)?.notificationsEnabled ?? true;

export const selectLanguage = (state) =>
  state.device.language ?? selectProfile(state)?.language ?? getSystemLanguage();

/** Server time minus device time, in milliseconds. */
export const selectClockOffset = (state) => state.connection.clockOffset;
