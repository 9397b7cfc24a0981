import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Asks before a screen with unsaved input is closed. Pass the result to DiscardSheet, and call
 * `allowLeaving()` before navigating away after a save.
 */
const useDiscardGuard = (hasUnsavedInput) => {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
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
