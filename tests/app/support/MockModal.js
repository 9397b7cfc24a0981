import { createElement, useEffect, useEffectEvent, useRef } from "react";

/** React Native's own mock never calls `onDismiss`, which iOS sends once a modal is hidden. */
const MockModal = ({ visible = true, onDismiss, ...modalProps }) => {
  const wasVisible = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisible.current && !visible) {
      reportDismissal();
    }
    wasVisible.current = visible;
  }, [visible]);

  return visible ? createElement("Modal", modalProps) : null;
};

export default MockModal;
