import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";
import createKeychainStorage from "./createKeychainStorage";

const keychainError = new Error("Keystore operation failed");
const onError = jest.fn();
const storage = createKeychainStorage({ onError });

beforeEach(jest.resetAllMocks);

test("writes an entry that stays on this device and needs no biometric prompt", async () => {
  await storage.setItem("authUser", "token");

  expect(setGenericPassword).toHaveBeenCalledWith("session", "token", {
    service: "authUser",
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });
});

test("reads the entry of the key", async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({ password: `${service} token` }));

  expect(await storage.getItem("authUser")).toBe("authUser token");
});

test("reads a missing entry as null", async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await storage.getItem("authUser")).toBeNull();
});

test("reports an unreadable entry and reads it as null", async () => {
  getGenericPassword.mockRejectedValue(keychainError);

  expect(await storage.getItem("authUser")).toBeNull();
  expect(onError).toHaveBeenCalledWith(keychainError);
});

test("reports a failed write without failing the sign-in", async () => {
  setGenericPassword.mockRejectedValue(keychainError);

  await storage.setItem("authUser", "token");

  expect(onError).toHaveBeenCalledWith(keychainError);
});

test("removes only the entry of the key", async () => {
  await storage.removeItem("authUser");

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: "authUser" });
});

test("rejects when the entry cannot be removed", async () => {
  resetGenericPassword.mockRejectedValue(keychainError);

  await expect(storage.removeItem("authUser")).rejects.toBe(keychainError);
});
