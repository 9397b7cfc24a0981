import { useMemo } from "react";
import { listBookableDates } from "@khazri/domain/bookingRules";
import { listNights } from "@khazri/domain/nightAvailability";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import { selectIsAdmin } from "@redux/selectors";
import { NIGHT_STATE_TONES } from "./nightStateTones";
import useUpcomingAvailability from "./useUpcomingAvailability";

/**
 * Returns the nights that the user may book, and how full each is.
 *
 * @returns {{ dates: string[], nights: object[], marks: Record<string, { tone: string, label: string }> }}
 *   Until the availability arrives, `nights` holds only the closed ones. An open night has no mark.
 */
const useNightAvailability = (settings, { partySize, ownHoldId, isPaused } = {}) => {
  const { t } = useTranslation();
  const now = useNow();
  const isAdmin = useSelector(selectIsAdmin);
  const { data: tables } = useResource("tables");
  const availability = useUpcomingAvailability({ isPaused });

  const dates = useMemo(
    () => listBookableDates({ settings, now, isAdmin }),
    [settings, now, isAdmin],
  );
  const nights = useMemo(() => {
    const isLoaded = Boolean(tables && availability);
    return listNights({
      businessDates: dates,
      tables: tables ?? [],
      availability: availability ?? [],
      settings,
      now,
      partySize,
      ownHoldId,
    }).filter(({ state }) => isLoaded || state === "closed");
  }, [dates, tables, availability, settings, now, partySize, ownHoldId]);

  const marks = nights
    .filter(({ state }) => state !== "open")
    .map(({ businessDate, state }) => [
      businessDate,
      { tone: NIGHT_STATE_TONES[state], label: t(`floor.nightStates.${state}`) },
    ]);

  return { dates, nights, marks: Object.fromEntries(marks) };
};

export default useNightAvailability;
