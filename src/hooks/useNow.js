import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectClockOffset } from "@redux/selectors";

const DEFAULT_INTERVAL_MS = 15000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
const useNow = (intervalMs = DEFAULT_INTERVAL_MS) => {
  const clockOffset = useSelector(selectClockOffset);
  const isForeground = useSelector((state) => state.connection.isForeground);
  const [deviceTime, setDeviceTime] = useState(() => Date.now());

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const intervalId = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, isForeground]);

  // Timers do not run in the background, so the time is stale on return.
  const [wasForeground, setWasForeground] = useState(isForeground);
  if (wasForeground !== isForeground) {
    setWasForeground(isForeground);
    setDeviceTime(Date.now());
  }

  return deviceTime + clockOffset;
};

export default useNow;
