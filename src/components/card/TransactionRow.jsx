import { memo } from "react";
import { useNavigation } from "@react-navigation/native";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { maskCardNumber } from "@khazri/domain/cards";
import { getSignedAmount } from "@khazri/domain/ledger";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";
import AppText from "../AppText";
import ListRow from "../ListRow";

const NO_BREAK_SPACE = "\u00A0";

const ICONS_BY_TYPE = {
  topup: ArrowDownLeft,
  spend: ArrowUpRight,
  refund: Undo2,
  topupReversal: RotateCcw,
};

/** On a bill's spend and on its refund, `description` holds the table's label. */
const getTitle = (t, { type, description, reservationId }) => {
  const typeTitle = t(`cards.transactionTypes.${type}`);
  if (!description) {
    return typeTitle;
  }
  const subject = reservationId ? t("cards.table", { label: description }) : description;
  return type === "spend" ? subject : `${typeTitle} · ${subject}`;
};

/**
 * A transaction that belongs to a reservation opens its receipt.
 *
 * @param {object} props
 * @param {string} [props.cardNumber] Names the card, in a list that covers several.
 * @param {(transaction: object) => void} [props.onPress] Replaces opening the receipt.
 */
const TransactionRow = ({ transaction, cardNumber, onPress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { type, amount, at, reservationId } = transaction;
  const isCredit = getSignedAmount(transaction) > 0;

  const title = getTitle(t, transaction);
  const signedAmount = `${isCredit ? "+" : "−"}${formatMoney(amount)}`;
  const maskedNumber = cardNumber && maskCardNumber(cardNumber).replace(" ", NO_BREAK_SPACE);
  const subtitle = [formatDateTime(at), maskedNumber].filter(Boolean).join("  ");

  const openReceipt = () => navigation.navigate(routeNames.reservationDetail, { reservationId });
  const defaultAction = reservationId ? openReceipt : undefined;
  const handlePress = onPress ? () => onPress(transaction) : defaultAction;

  return (
    <ListRow
      accessible
      aria-label={[title, signedAmount, subtitle].join(", ")}
      icon={type === "spend" && reservationId ? ReceiptText : ICONS_BY_TYPE[type]}
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      onPress={handlePress}
      trailing={
        <AppText variant="bodyStrong" color={isCredit ? "success" : "text"}>
          {signedAmount}
        </AppText>
      }
    />
  );
};

export default memo(TransactionRow);
