import { trigger as triggerFeedback } from "react-native-haptic-feedback";

const FEEDBACK_TYPES = {
  selection: "selection",
  impact: "impactMedium",
  success: "notificationSuccess",
  warning: "notificationWarning",
  error: "notificationError",
};

const haptics = {
  trigger: (kind) => triggerFeedback(FEEDBACK_TYPES[kind]),
};

export default haptics;
