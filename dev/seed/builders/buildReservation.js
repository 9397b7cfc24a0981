import { createHash } from "node:crypto";
import { getBusinessDate, HOUR_MS, MINUTE_MS } from "@khazri/domain/businessDate";
import { getCardLastDigits } from "@khazri/domain/cards";
import { ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH } from "@khazri/domain/entryCode";
import { createMenuLine } from "@khazri/domain/orderLines";
import { calculateTotals } from "@khazri/domain/totals";
import { club, getClubDocument } from "../seedFiles.js";
import { getRecentTime } from "../seedTimes.js";

/**
 * @typedef {object} ReservationOptions Any other field is stored as given.
 * @property {string} id
 * @property {string} tableId
 * @property {string} status
 * @property {number} startAt
 * @property {Record<string, number>} [items] Quantities by menu item id.
 * @property {{ cardId: string, amount?: number, refundedAmount?: number }} [payment]
 *   The card payment of a completed bill. `amount` defaults to the total.
 */

const DEFAULT_GUEST_COUNT = 4;
const BARCODE_LENGTH = 12;
const BOOKING_LEAD_TIME_MS = 53 * HOUR_MS;
const ARRIVAL_DELAY_MS = 12 * MINUTE_MS;
const VISIT_DURATION_MS = 191 * MINUTE_MS;

/** The codes derive from the id, so that screenshots of a reseeded club are the same. */
const deriveCodes = (id) => {
  const digest = createHash("sha256").update(id).digest();
  const encodeDigest = (alphabet, length) =>
    Array.from(digest.subarray(0, length), (byte) => alphabet[byte % alphabet.length]).join("");
  return {
    qrToken: digest.toString("base64url", 14),
    entryCode: encodeDigest(ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH),
    barcode: encodeDigest("0123456789", BARCODE_LENGTH),
  };
};

const buildTableFields = (table) => {
  const { name, translations } = getClubDocument("halls", table.hallId);
  return {
    tableId: table.id,
    tableLabel: table.label,
    tableKind: table.kind,
    tableSeats: table.seats,
    hallId: table.hallId,
    hall: { name, translations },
    minSpend: table.minSpend,
  };
};

const buildTimeFields = ({ status, startAt }, now) => {
  const hasArrived = status === "seated" || status === "billCompleted";
  const completedAt = Math.min(startAt + VISIT_DURATION_MS, getRecentTime(now, 6));
  return {
    businessDate: getBusinessDate(startAt),
    startAt,
    createdAt: Math.min(startAt - BOOKING_LEAD_TIME_MS, now - 3 * HOUR_MS),
    checkedInAt: hasArrived ? Math.min(startAt + ARRIVAL_DELAY_MS, getRecentTime(now, 25)) : null,
    completedAt: status === "billCompleted" ? completedAt : null,
  };
};

const buildBillFields = ({ items = {}, discount, serviceChargeCancelled }) => {
  const { serviceChargePct } = club.settings;
  const orderLines = Object.entries(items).map(([menuItemId, qty]) =>
    createMenuLine(getClubDocument("menuItems", menuItemId), qty),
  );
  return {
    orderLines,
    serviceChargePct,
    ...calculateTotals({ orderLines, serviceChargePct, serviceChargeCancelled, discount }),
  };
};

const buildPaymentFields = ({ total, payment }, cards) => {
  const card = cards.find(({ id }) => id === payment?.cardId);
  const cardAmount = card ? (payment.amount ?? total) : 0;
  return {
    cardAmount,
    tillAmount: total - cardAmount,
    paidCardId: card?.id ?? null,
    paidCardLastDigits: card ? getCardLastDigits(card.cardNumber) : null,
  };
};

/**
 * Returns a reservation with every stored field.
 *
 * @param {ReservationOptions} options
 * @param {object} context
 * @param {object} [context.user] The member; absent for a non-member.
 * @param {object[]} context.cards The member's cards.
 */
export const buildReservation = (options, { user, cards, now }) => {
  const { items, payment, discount, serviceChargeCancelled, ...fields } = options;
  const { id, status } = fields;
  const table = getClubDocument("tables", fields.tableId);
  const primaryCard = cards.find(({ isPrimary }) => isPrimary);
  const bill = buildBillFields({ items, discount, serviceChargeCancelled });
  const isPaid = status === "billCompleted";
  const codes = deriveCodes(id);
  return {
    userId: user?.id ?? null,
    guestName: user?.displayName ?? null,
    guestPhone: user?.phone ?? null,
    memberCardId: primaryCard?.id ?? null,
    memberCardNumber: primaryCard?.cardNumber ?? null,
    guests: Math.min(DEFAULT_GUEST_COUNT, table.seats),
    note: "",
    cancelledBy: status === "cancelled" ? "guest" : null,
    cancellationReason: null,
    createdBy: user?.id ?? "door",
    clientRequestId: id,
    ...codes,
    barcode: isPaid ? codes.barcode : null,
    ...buildTableFields(table),
    ...buildTimeFields(fields, now),
    ...bill,
    ...(isPaid && buildPaymentFields({ total: bill.total, payment }, cards)),
    ...fields,
  };
};
