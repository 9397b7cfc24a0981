import notifee, { AuthorizationStatus } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking, Platform } from "react-native";

const WAS_REQUESTED_KEY = "notificationPermissionWasRequested";
/** Android 13, the first version with a runtime permission for notifications. */
const FIRST_PROMPTING_API_LEVEL = 33;

const isGranted = (authorizationStatus) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED ||
  authorizationStatus === AuthorizationStatus.PROVISIONAL;

// Android reports DENIED before the first prompt too, so the app records that it has prompted.
const isAndroidPromptPending = async () =>
  Platform.OS === "android" &&
  Platform.Version >= FIRST_PROMPTING_API_LEVEL &&
  (await AsyncStorage.getItem(WAS_REQUESTED_KEY)) === null;

export const getPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (isGranted(authorizationStatus)) {
    return "granted";
  }
  const isUndetermined =
    authorizationStatus === AuthorizationStatus.NOT_DETERMINED || (await isAndroidPromptPending());
  return isUndetermined ? "undetermined" : "denied";
};

export const requestPermission = async () => {
  const { authorizationStatus } = await notifee.requestPermission();
  await AsyncStorage.setItem(WAS_REQUESTED_KEY, "true");
  return isGranted(authorizationStatus) ? "granted" : "denied";
};

// notifee.openNotificationSettings does nothing on iOS.
export const openSettings = () =>
  Platform.OS === "android" ? notifee.openNotificationSettings() : Linking.openSettings();
