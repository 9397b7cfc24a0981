import { useNavigation } from "@react-navigation/native";
import { useReducer } from "react";
import { useSelector } from "react-redux";
import * as v from "valibot";
import { getDefaultStartTime } from "@khazri/domain/bookingDefaults";
import { nameSchema, phoneSchema } from "@khazri/domain/fieldSchemas";
import useAdapters from "@hooks/useAdapters";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useNow from "@hooks/useNow";
import useSchemaForm from "@hooks/useSchemaForm";
import routeNames from "@navigation/routeNames";
import { selectIsAdmin } from "@redux/selectors";
import { buildBookingRequest, getParty, priceDraft } from "../bookingRequest";
import createDraft from "../createDraft";
import draftReducer, { nightPicked, requestRefused, stepOpened } from "../draftReducer";
import { describeTableChoice, isSameTarget } from "../tableChoice";
import { getAdjacentStep } from "../wizardSteps";
import useSubmission from "./useSubmission";
import useTableHold from "./useTableHold";

/** Refusals of a hold that say nothing about whether the table can be booked. */
const IGNORED_HOLD_ERROR_CODES = ["concurrentChange", "holdLimitReached"];

const nonMemberSchema = v.object({ guestName: nameSchema, guestPhone: phoneSchema });

/** Owns the draft and everything that must outlive a step: the hold, the request and the forms. */
const useWizardState = ({ club, params, source }) => {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const now = useNow();
  const isAdmin = useSelector(selectIsAdmin);
  const { settings } = club;
  const [draft, dispatch] = useReducer(
    draftReducer,
    { club, params, source, now, isAdmin },
    createDraft,
  );
  const nonMemberForm = useSchemaForm(nonMemberSchema, { guestName: "", guestPhone: "" });

  const handleRefusal = ({ errorCode, detail, data }) => {
    haptics.trigger("warning");
    dispatch(requestRefused({ errorCode, detail, data }));
  };

  const submission = useSubmission({
    onRefused: handleRefusal,
    onBooked: (reservationId) => {
      haptics.trigger("success");
      guard.allowLeaving();
      navigation.replace(routeNames.reservationDetail, { reservationId, isNew: true });
    },
  });

  const tableHold = useTableHold({
    onRefused: (error, target) => {
      const isRelevant = !submission.isLocked && isSameTarget(target, draft);
      if (isRelevant && !IGNORED_HOLD_ERROR_CODES.includes(error.errorCode)) {
        handleRefusal(error);
      }
    },
  });

  // A request with an unknown outcome may have booked, so its draft can be left but not edited.
  const previousStep = submission.isLocked ? undefined : getAdjacentStep(draft.step, -1);
  const openPreviousStep = () => previousStep && dispatch(stepOpened(previousStep));
  const guard = useDiscardGuard(draft.hasInput || submission.isLocked, {
    onBack: previousStep || submission.isSending ? openPreviousStep : undefined,
  });

  const { bill, soldOutItems } = priceDraft(draft, club);
  const party = getParty(draft, club);
  const choice = describeTableChoice({ draft, club, tableHold, now, isAdmin });

  return {
    club,
    source,
    now,
    isAdmin,
    draft,
    dispatch,
    bill,
    soldOutItems,
    party,
    nonMemberForm,
    submission,
    guard,
    choice,
    hold: isSameTarget(tableHold.hold, draft) && !choice.isLost ? tableHold.hold : null,
    hasPreviousStep: previousStep !== undefined,
    isBlocked:
      !submission.isLocked &&
      (!settings.mobileReservationEnabled || draft.refusal?.errorCode === "bookingDisabled"),
    openNextStep: () => dispatch(stepOpened(getAdjacentStep(draft.step, 1))),
    pickNight: (businessDate) => {
      const { preferredStartAt } = draft;
      const conditions = { businessDate, settings, now, isAdmin, preferredStartAt };
      dispatch(nightPicked({ businessDate, startAt: getDefaultStartTime(conditions) }));
    },
    holdTable: (table) =>
      tableHold.requestHold({ businessDate: draft.businessDate, tableId: table.id }),
    submitBooking: () => submission.submitBooking(buildBookingRequest({ draft, bill, party })),
  };
};

export default useWizardState;
