import { useMemo } from "react";
import useResource from "@hooks/useResource";

/** Returns `[businessDate, count]` for each night with pending reservations, earliest first. */
const usePendingCounts = () => {
  const { data: pendingReservations } = useResource("pendingReservations");

  return useMemo(() => {
    const countsByDate = new Map();
    for (const { businessDate } of pendingReservations ?? []) {
      countsByDate.set(businessDate, (countsByDate.get(businessDate) ?? 0) + 1);
    }
    return [...countsByDate];
  }, [pendingReservations]);
};

export default usePendingCounts;
