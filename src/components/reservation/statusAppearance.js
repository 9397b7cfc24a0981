import Armchair from "lucide-react-native/icons/armchair";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import UserX from "lucide-react-native/icons/user-x";
import X from "lucide-react-native/icons/x";

export const STATUS_APPEARANCES = {
  pending: { tone: "warning", icon: Hourglass },
  confirmed: { tone: "success", icon: Check },
  seated: { tone: "held", icon: Armchair },
  billCompleted: { tone: "accent", icon: ReceiptText },
  cancelled: { tone: "danger", icon: X },
  noShow: { tone: "neutral", icon: UserX },
};

/** The code stays visible while seated, for re-entry. */
export const isEntryCodeVisible = (status) => status === "confirmed" || status === "seated";
