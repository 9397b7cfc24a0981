import { getBusinessDate } from "@khazri/domain/businessDate";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";

/** Returns the live availability documents from tonight on, once loaded. Callers share a listener. */
const useUpcomingAvailability = (options) =>
  useResource("upcomingAvailability", { firstDate: getBusinessDate(useNow()) }, options).data;

export default useUpcomingAvailability;
