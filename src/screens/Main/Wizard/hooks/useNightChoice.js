import { getStartTimeError } from "@khazri/domain/bookingRules";
import { listAlternativeNights } from "@khazri/domain/nightAvailability";
import useNightAvailability from "@components/night/useNightAvailability";
import { useWizard } from "../WizardContext";

const MAX_ALTERNATIVE_COUNT = 3;

/** Describes the draft's night and the nights around it, for a party of the draft's size. */
const useNightChoice = () => {
  const { club, draft, choice, now, isAdmin } = useWizard();
  const { settings } = club;
  const { businessDate, startAt } = draft;
  const { dates, nights, marks } = useNightAvailability(settings, {
    partySize: draft.guests,
    ownHoldId: choice.ownHoldId,
  });
  const state = nights.find((night) => night.businessDate === businessDate)?.state;
  const hasOwnTable = Boolean(choice.table) && !choice.isLost;
  const isBookable = isAdmin || (state !== "closed" && (state !== "full" || hasOwnTable));

  return {
    dates,
    marks,
    state,
    isBookable,
    hasNoTables: state === "full" || state === "closed",
    hasValidStart: startAt !== null && !getStartTimeError({ startAt, settings, now, isAdmin }),
    alternatives: listAlternativeNights(nights, businessDate).slice(0, MAX_ALTERNATIVE_COUNT),
  };
};

export default useNightChoice;
