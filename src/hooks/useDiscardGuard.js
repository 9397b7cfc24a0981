import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks before a screen with unsaved input is closed. Pass the result to DiscardSheet, and call
 * `allowLeaving()` before navigating away after a save.
 *
 * @param {() => void} [options.onBack] Handles the back button and swipe in place of closing.
 */
const useDiscardGuard = (hasUnsavedInput, { onBack } = {}) => {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput || Boolean(onBack), ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else if (onBack && BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else if (hasUnsavedInput) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardInput: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
};

export default useDiscardGuard;
