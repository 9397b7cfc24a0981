import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/**
 * @param {object} toast
 * @param {string} toast.message
 * @param {"success" | "accent" | "warning" | "danger"} [toast.tone]
 * @param {string} [toast.title]
 * @param {() => void} [toast.onPress]
 */
export const presentToast = ({ message, tone = "success", title, onPress }) => {
  Toast.show({ type: "message", props: { message, tone, title, onPress } });
  AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
};
