import { trigger } from "react-native-haptic-feedback";
import haptics from "./haptics";

test.each([
  ["selection", "selection"],
  ["impact", "impactMedium"],
  ["success", "notificationSuccess"],
  ["warning", "notificationWarning"],
  ["error", "notificationError"],
])("plays %s as %s", (kind, expectedType) => {
  haptics.trigger(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
