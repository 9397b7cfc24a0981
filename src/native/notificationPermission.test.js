import notifee, { AuthorizationStatus } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking, Platform } from "react-native";
import { getPermission, openSettings, requestPermission } from "./notificationPermission";

const setDevice = ({ os, version, status }) => {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
};

beforeEach(() => AsyncStorage.clear());

test.each([
  { os: "ios", version: "18.0", status: "NOT_DETERMINED", expected: "undetermined" },
  { os: "ios", version: "18.0", status: "DENIED", expected: "denied" },
  { os: "ios", version: "18.0", status: "PROVISIONAL", expected: "granted" },
  { os: "android", version: 33, status: "AUTHORIZED", expected: "granted" },
  { os: "android", version: 33, status: "DENIED", expected: "undetermined" },
  { os: "android", version: 32, status: "DENIED", expected: "denied" },
])("reads $status on $os $version as $expected before any prompt", async (device) => {
  setDevice(device);

  expect(await getPermission()).toBe(device.expected);
});

test("reads DENIED on Android 13 as denied after a prompt", async () => {
  setDevice({ os: "android", version: 33, status: "DENIED" });

  await requestPermission();

  expect(await getPermission()).toBe("denied");
});

test.each([
  ["AUTHORIZED", "granted"],
  ["DENIED", "denied"],
])("resolves a prompt answered with %s as %s", async (status, expected) => {
  setDevice({ os: "ios", status });

  expect(await requestPermission()).toBe(expected);
});

test("opens the app's settings on iOS", async () => {
  setDevice({ os: "ios" });

  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("opens the notification settings on Android", async () => {
  setDevice({ os: "android" });

  await openSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
});
