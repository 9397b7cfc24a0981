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
  const blockedAction = useRef(null);
  const isDiscarded = useRef(false);
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(hasUnsavedInput || Boolean(onBack), ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else if (onBack && BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else if (hasUnsavedInput) {
      blockedAction.current = action;
      isDiscarded.current = false;
      setIsAsking(true);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    isAsking,
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardInput: () => {
      isDiscarded.current = true;
      setIsAsking(false);
    },
    keepEditing: () => setIsAsking(false),
    /** The sheet's `onHidden`: iOS must not close a screen that still presents a modal. */
    leaveIfDiscarded: () => {
      if (isDiscarded.current) {
        navigation.dispatch(blockedAction.current);
      }
    },
  };
};

export default useDiscardGuard;
