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
  // The night leaves `dates` when its last start time passes while the wizard is open.
  const hasPassed = !dates.includes(businessDate);
  const state = hasPassed
    ? "passed"
    : nights.find((night) => night.businessDate === businessDate)?.state;
  const hasOwnTable = Boolean(choice.table) && !choice.isLost;
  const isOpenToGuest = state !== "closed" && (state !== "full" || hasOwnTable);

  return {
    dates,
    marks,
    state,
    isBookable: !hasPassed && (isAdmin || isOpenToGuest),
    hasNoTables: ["full", "closed", "passed"].includes(state),
    hasValidStart: startAt !== null && !getStartTimeError({ startAt, settings, now, isAdmin }),
    alternatives: listAlternativeNights(nights, businessDate).slice(0, MAX_ALTERNATIVE_COUNT),
  };
};

export default useNightChoice;
