import { useCallback, useState } from "react";

/**
 * The state of a sheet about one `subject`, which stays set while the sheet slides out.
 * `clear` forgets it; call that from `onHidden` to unmount the sheet.
 */
const useSheetState = () => {
  const [subject, setSubject] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  const open = useCallback((nextSubject) => {
    setSubject(nextSubject);
    setIsVisible(true);
  }, []);

  return {
    subject,
    isVisible,
    open,
    close: () => setIsVisible(false),
    clear: () => setSubject(null),
  };
};

export default useSheetState;
