import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";

const ACCOUNT_NAME = "session";

// The token refreshes while the phone is locked, and must not move to another phone in a backup.
const WRITE_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/**
 * The key-value storage of Firebase Auth, with one keychain entry per key.
 *
 * A failed read or write goes to `onError` and only costs the remembered session: a rejection
 * would make Auth refuse every sign-in. A failed removal rejects, because the token is still there.
 */
const createKeychainStorage = ({ onError }) => ({
  async getItem(key) {
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch (error) {
      onError(error);
      return null;
    }
  },

  async setItem(key, value) {
    try {
      await setGenericPassword(ACCOUNT_NAME, value, { ...WRITE_OPTIONS, service: key });
    } catch (error) {
      onError(error);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
});

export default createKeychainStorage;
