import { useEffect, useRef } from "react";

/** The camera reports a code about once a second for as long as it is in view. */
const OUT_OF_VIEW_TIMEOUT_MS = 4000;

/** Returns `registerScan(code)`, which tells whether `code` has only now come into view. */
const useRepeatedScanFilter = () => {
  const timeoutIdsByCode = useRef(new Map());

  useEffect(() => {
    const timeoutIds = timeoutIdsByCode.current;
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, []);

  return (code) => {
    const timeoutIds = timeoutIdsByCode.current;
    const isNewCode = !timeoutIds.has(code);
    clearTimeout(timeoutIds.get(code));
    timeoutIds.set(
      code,
      setTimeout(() => timeoutIds.delete(code), OUT_OF_VIEW_TIMEOUT_MS),
    );
    return isNewCode;
  };
};

export default useRepeatedScanFilter;
