import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { getCorrectionStep, REBOOK_STEP, STEP_ORDER } from "./wizardSteps";

const moveToStep = (draft, step) => {
  draft.direction = STEP_ORDER.indexOf(step) < STEP_ORDER.indexOf(draft.step) ? -1 : 1;
  draft.step = step;
  draft.resumeStep = null;
};

const returnToTableStep = (draft) => {
  const interruptedStep = draft.step === REBOOK_STEP ? "confirm" : draft.step;
  moveToStep(draft, "table");
  if (STEP_ORDER.indexOf(interruptedStep) > STEP_ORDER.indexOf("table")) {
    draft.resumeStep = interruptedStep;
  }
};

const applyRefusal = (draft, { payload: { errorCode, detail, data } }) => {
  const correctionStep = getCorrectionStep(errorCode);
  if (correctionStep === "table") {
    returnToTableStep(draft);
  } else if (correctionStep) {
    moveToStep(draft, correctionStep);
  }
  if (errorCode === "menuItemUnavailable") {
    data.menuItemIds.forEach((menuItemId) => delete draft.quantities[menuItemId]);
  }
  draft.serverBill = errorCode === "totalChanged" ? data : null;
  draft.refusal = { errorCode, detail };
};

/** The wizard's local state; see the Draft type in createDraft. It is not part of the store. */
const draftSlice = createSlice({
  name: "draft",
  initialState: null,
  reducers: {
    stepOpened: (draft, { payload: step }) => moveToStep(draft, step),
    tableChangeRequested: returnToTableStep,
    nightPicked: (draft, { payload: { businessDate, startAt } }) => {
      Object.assign(draft, { businessDate, startAt });
    },
    timePicked: (draft, { payload: startAt }) => {
      Object.assign(draft, { startAt, preferredStartAt: startAt });
    },
    tablePicked: (draft, { payload: table }) => {
      draft.table = table;
    },
    /** The payload holds any of the party's fields. */
    partyEdited: (draft, { payload }) => {
      Object.assign(draft, payload);
    },
    quantityChanged: (draft, { payload: { menuItemId, qty } }) => {
      if (qty > 0) {
        draft.quantities[menuItemId] = qty;
      } else {
        delete draft.quantities[menuItemId];
      }
    },
    /** The payload holds `serviceChargeCancelled` or `discount`. */
    billAdjusted: (draft, { payload }) => {
      Object.assign(draft, payload);
    },
    requestRefused: applyRefusal,
  },
  extraReducers: (builder) => {
    const { partyEdited, quantityChanged, billAdjusted, requestRefused } = draftSlice.actions;
    builder
      .addMatcher(isAnyOf(partyEdited, quantityChanged, billAdjusted), (draft) => {
        draft.hasInput = true;
      })
      .addMatcher(isAnyOf(quantityChanged, billAdjusted), (draft) => {
        draft.serverBill = null;
      })
      .addMatcher(
        (action) => !requestRefused.match(action),
        (draft) => {
          draft.refusal = null;
        },
      );
  },
});

export const {
  stepOpened,
  tableChangeRequested,
  nightPicked,
  timePicked,
  tablePicked,
  partyEdited,
  quantityChanged,
  billAdjusted,
  requestRefused,
} = draftSlice.actions;

export default draftSlice.reducer;
