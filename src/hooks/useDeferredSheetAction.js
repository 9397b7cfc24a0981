import { useRef, useState } from "react";

/**
 * The state of a sheet whose action runs once it is hidden. While a modal is on screen, iOS can
 * neither present another one nor remove the screen beneath it.
 */
const useDeferredSheetAction = () => {
  const [isVisible, setIsVisible] = useState(false);
  const deferredAction = useRef(null);

  const runDeferredAction = () => {
    const action = deferredAction.current;
    deferredAction.current = null;
    action?.();
  };

  return {
    open: () => setIsVisible(true),
    closeAndRun: (action) => {
      deferredAction.current = action;
      setIsVisible(false);
    },
    sheetProps: { isVisible, onClose: () => setIsVisible(false), onHidden: runDeferredAction },
  };
};

export default useDeferredSheetAction;
