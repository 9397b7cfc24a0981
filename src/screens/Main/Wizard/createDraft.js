import { DEFAULT_GUEST_COUNT, getDefaultStartTime } from "@khazri/domain/bookingDefaults";
import { listBookableDates } from "@khazri/domain/bookingRules";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { listNights } from "@khazri/domain/nightAvailability";
import { planRebooking } from "@khazri/domain/rebooking";
import { REBOOK_STEP } from "./wizardSteps";

/**
 * @typedef {object} Draft
 * @property {string} step
 * @property {-1 | 0 | 1} direction Of the last step change; 0 before the first.
 * @property {string | null} resumeStep Where to continue once a lost table is replaced.
 * @property {string} businessDate
 * @property {number | null} startAt Null on a night without a bookable time.
 * @property {number | null} preferredStartAt The time that the user picked or is repeating, which
 *   another night keeps. A default time is not kept, since it may only suit tonight.
 * @property {object | null} table As it was when picked, so that it outlives its document.
 * @property {"self" | "member" | "nonMember"} partyKind
 * @property {string | null} ownCardId
 * @property {{ memberCardId: string, displayName: string, cardNumber: string } | null} member
 * @property {{ guestName: string, guestPhone: string } | null} nonMember
 * @property {Record<string, number>} quantities By menu item id.
 * @property {object | null} serverBill The bill of a `totalChanged` refusal, until the next edit.
 * @property {{ errorCode: string, detail: string } | null} refusal
 * @property {boolean} hasInput Whether closing the wizard would lose more than a night and a table.
 */

const EMPTY_DRAFT = {
  step: "date",
  direction: 0,
  resumeStep: null,
  guests: DEFAULT_GUEST_COUNT,
  note: "",
  partyKind: "self",
  ownCardId: null,
  member: null,
  nonMember: null,
  quantities: {},
  serviceChargeCancelled: false,
  discount: 0,
  serverBill: null,
  refusal: null,
  hasInput: false,
};

/** Prefers a night on which `table` is free, then one with any free table. */
const getDefaultNight = ({ club, table, now }) => {
  const businessDates = listBookableDates({ settings: club.settings, now });
  const findFreeNight = (tables) =>
    listNights({ ...club, businessDates, tables, now }).find(({ freeCount }) => freeCount > 0);
  const night = findFreeNight(table ? [table] : []) ?? findFreeNight(club.tables);
  return night?.businessDate ?? businessDates[0];
};

const getRebookingFields = ({ club, source, table }) => {
  const { guests, requestedLines } = planRebooking({ ...club, source, table });
  return {
    step: table ? REBOOK_STEP : "date",
    guests,
    ownCardId: source.memberCardId ?? null,
    quantities: Object.fromEntries(requestedLines.map((line) => [line.menuItemId, line.qty])),
  };
};

/**
 * @param {object} parameters.params The route's params.
 * @param {object} [parameters.source] The reservation to book again.
 * @returns {Draft}
 */
const createDraft = ({ club, params, source, now, isAdmin }) => {
  const { settings, tables } = club;
  const table = tables.find(({ id }) => id === (source ?? params).tableId) ?? null;
  const bookableDates = listBookableDates({ settings, now, isAdmin });
  const businessDate = bookableDates.includes(params.businessDate)
    ? params.businessDate
    : (getDefaultNight({ club, table, now }) ?? getBusinessDate(now));
  const preferredStartAt = source?.startAt ?? null;
  return {
    ...EMPTY_DRAFT,
    businessDate,
    startAt: getDefaultStartTime({ businessDate, settings, now, isAdmin, preferredStartAt }),
    preferredStartAt,
    table,
    ...(params.member && { partyKind: "member", member: params.member }),
    ...(source && getRebookingFields({ club, source, table })),
  };
};

export default createDraft;
