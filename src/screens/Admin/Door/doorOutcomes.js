import Ban from "lucide-react-native/icons/ban";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import History from "lucide-react-native/icons/history";
import Hourglass from "lucide-react-native/icons/hourglass";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import SearchX from "lucide-react-native/icons/search-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";

/**
 * Each result of a check. An outcome that the server gives is named after its error code.
 * `color` is a key of colors. A result that `needsDecision` stays until staff act on it.
 * One that `isUnmatched` identifies no reservation, so it offers the night list.
 */
export const DOOR_OUTCOMES = {
  accepted: { color: "success", icon: Check, haptic: "success" },
  alreadyCheckedIn: { color: "warning", icon: History, haptic: "warning" },
  notConfirmed: { color: "warning", icon: Hourglass, haptic: "warning", needsDecision: true },
  wrongNight: { color: "danger", icon: CalendarX, haptic: "error" },
  reservationCancelled: { color: "danger", icon: X, haptic: "error" },
  billPaid: { color: "accent", icon: ReceiptText, haptic: "success" },
  unknownCode: { color: "danger", icon: SearchX, haptic: "error", isUnmatched: true },
  ambiguousCode: { color: "warning", icon: Copy, haptic: "warning", isUnmatched: true },
  refused: { color: "danger", icon: Ban, haptic: "error", needsDecision: true },
  cannotCheck: { color: "held", icon: WifiOff, haptic: "warning", needsDecision: true },
  undone: { color: "textMuted", icon: Undo2, haptic: "impact" },
};

/** Only a refusal says anything about the code; any other failure leaves it unchecked. */
const getFailureOutcome = ({ kind, errorCode }) => {
  if (kind !== "refused") {
    return "cannotCheck";
  }
  return errorCode in DOOR_OUTCOMES ? errorCode : "refused";
};

/**
 * @typedef {object} DoorResult
 * @property {keyof DOOR_OUTCOMES} outcome
 * @property {{ scannedCode?: string, reservationId?: string }} [request]
 * @property {string} [reservationId]
 * @property {string} [errorMessage]
 *
 * @returns {DoorResult} The result of `request`, from what useServerAction's `run` resolved with.
 */
export const createDoorResult = (request, { isSuccess, response, error, errorMessage }) =>
  isSuccess
    ? { outcome: "accepted", request, reservationId: response.reservationId }
    : {
        outcome: getFailureOutcome(error),
        request,
        reservationId: error.data?.reservationId ?? request.reservationId,
        errorMessage,
      };
