import { useIsFocused } from "@react-navigation/native";
import useUpcomingAvailability from "@components/night/useUpcomingAvailability";
import useResource from "@hooks/useResource";

const EMPTY_FLOOR = { tables: [], availability: [] };

/**
 * Returns one night's `{ tables, availability, status }`, polled while the screen is focused.
 * Until a night's first poll answers, the listeners' data stands in, so the plan stays mounted.
 *
 * Closing the wizard releases its hold just after the map's poll has read it. So a polled hold
 * follows the listener of the night marks, or the guest's own table would look held for 30 s.
 */
const usePolledFloor = (businessDate) => {
  const options = { isPaused: !useIsFocused() };
  const { data = EMPTY_FLOOR, status } = useResource("polledFloor", { businessDate }, options);
  const { data: liveTables } = useResource("tables");
  const liveAvailability = useUpcomingAvailability(options);

  if (status === "loading" && liveTables && liveAvailability) {
    const availability = liveAvailability.filter((item) => item.businessDate === businessDate);
    return { tables: liveTables, availability, status: "ready" };
  }

  const availability = data.availability.flatMap((document) =>
    document.status === "held" && liveAvailability
      ? liveAvailability.filter(({ id }) => id === document.id)
      : document,
  );

  return { tables: data.tables, availability, status };
};

export default usePolledFloor;
