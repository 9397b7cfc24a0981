import * as accountService from "@api/services/accountService";
import { createSession, endAuthSession, startAuthSession } from "@api/services/sessionService";
import { selectUserId } from "../selectors";
import { rememberMeChosen } from "../slices/deviceSlice";
import {
  authenticationFailed,
  authenticationStarted,
  signedIn,
  signedOut,
} from "../slices/sessionSlice";

const authenticateUser = (requestCustomToken) => async (dispatch, getState) => {
  const initialUserId = selectUserId(getState());
  dispatch(authenticationStarted());
  try {
    const { customToken } = await requestCustomToken();
    if (selectUserId(getState()) !== initialUserId) {
      // The user signed out during a password change; its token must not sign them in again.
      return;
    }
    const { rememberMe } = getState().device;
    dispatch(signedIn(await startAuthSession({ customToken, rememberMe })));
  } catch (error) {
    dispatch(authenticationFailed());
    throw error;
  }
};

export const signIn =
  ({ loginIdentifier, password, rememberMe }) =>
  (dispatch) =>
    dispatch(
      authenticateUser(async () => {
        const response = await createSession({ loginIdentifier, password });
        dispatch(rememberMeChosen(rememberMe));
        return response;
      }),
    );

/** The server revokes every session of the user and returns a token for this device. */
export const changePassword = (request) =>
  authenticateUser(() => accountService.changePassword(request));

/** Takes effect at once, also offline. */
export const signOut = () => async (dispatch) => {
  dispatch(signedOut());
  await endAuthSession();
};

export const deleteAccount = (request) => async (dispatch) => {
  // Keeps the vanishing profile from being reported as a revoked session.
  dispatch(authenticationStarted());
  try {
    await accountService.deleteAccount(request);
  } catch (error) {
    dispatch(authenticationFailed());
    throw error;
  }
  await dispatch(signOut());
};
