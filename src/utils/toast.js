import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

let latestToast = null;

/** Shows the latest toast again, in the host that is now on top. */
export const repeatLatestToast = () => Toast.show({ type: "message", props: latestToast });

/**
 * @param {object} toast
 * @param {string} toast.message
 * @param {"success" | "accent" | "warning" | "danger"} [toast.tone]
 * @param {string} [toast.title]
 * @param {() => void} [toast.onPress]
 */
export const presentToast = ({ message, tone = "success", title, onPress }) => {
  latestToast = { message, tone, title, onPress };
  repeatLatestToast();
  AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
};
