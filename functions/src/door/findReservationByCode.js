import { getBusinessDate } from "@khazri/domain/businessDate";
import { BARCODE_LENGTH, ENTRY_CODE_LENGTH, normalizeTypedCode } from "@khazri/domain/entryCode";
import { doorRefusals } from "./doorRefusals.js";

const BARCODE_PATTERN = new RegExp(`^\\d{${BARCODE_LENGTH}}$`);
const MAX_MATCH_COUNT = 20;

const getCodeFilter = (scannedCode) => {
  const typedCode = normalizeTypedCode(scannedCode);
  if (typedCode.length === ENTRY_CODE_LENGTH) {
    return { fieldName: "entryCode", code: typedCode };
  }
  return BARCODE_PATTERN.test(typedCode)
    ? { fieldName: "barcode", code: typedCode }
    : { fieldName: "qrToken", code: scannedCode };
};

const compareLatestFirst = (first, second) =>
  second.get("businessDate").localeCompare(first.get("businessDate"));

/**
 * Returns the id of the reservation with this QR token, entry code or barcode. Entry codes are
 * short enough to repeat: tonight's reservation wins, and otherwise the latest explains the refusal.
 */
export const findReservationIdByCode = async ({ database, now }, scannedCode) => {
  const { fieldName, code } = getCodeFilter(scannedCode);
  const { docs: matches } = await database
    .collection("reservations")
    .where(fieldName, "==", code)
    .select("businessDate", "status")
    .limit(MAX_MATCH_COUNT)
    .get();
  if (matches.length === 0) {
    throw doorRefusals.unknownCode();
  }
  const tonight = getBusinessDate(now);
  const tonightMatches = matches.filter((match) => match.get("businessDate") === tonight);
  const liveMatches = tonightMatches.filter((match) => match.get("status") !== "cancelled");
  if (liveMatches.length > 1) {
    throw doorRefusals.ambiguousCode();
  }
  return (liveMatches[0] ?? tonightMatches[0] ?? matches.sort(compareLatestFirst)[0]).id;
};
