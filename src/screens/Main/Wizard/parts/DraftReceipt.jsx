import Clock from "lucide-react-native/icons/clock";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useTranslation } from "react-i18next";
import {
  getCancellationDeadline,
  getNoShowTime,
  isPastCancellationDeadline,
} from "@khazri/domain/bookingRules";
import { formatClockTime, getBusinessDate } from "@khazri/domain/businessDate";
import Notice from "@components/Notice";
import Receipt from "@components/receipt/Receipt";
import PaymentNotice from "@components/reservation/PaymentNotice";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";
import SameNightNotice from "./SameNightNotice";
import SoldOutNotice from "./SoldOutNotice";

/** The receipt that Reserve would create, and the terms that come with it. */
const DraftReceipt = ({ children }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { club, draft, choice, bill, party, now, isAdmin } = useWizard();
  const { startAt, guests } = draft;
  const { label: tableLabel, minSpend } = choice.table;
  const isPastDeadline = isPastCancellationDeadline(startAt, now);
  const note = draft.note.trim();
  const isTonight = draft.businessDate === getBusinessDate(now);
  const formatDeadline = isTonight ? formatClockTime : formatDateTime;
  const times = {
    deadline: formatDeadline(getCancellationDeadline(startAt)),
    noShowTime: formatClockTime(getNoShowTime(startAt)),
  };

  return (
    <>
      <SameNightNotice />
      <SoldOutNotice />
      {isPastDeadline && !isAdmin && (
        <Notice tone="warning" isBoxed message={t("wizard.confirm.deadlinePassed", times)} />
      )}
      <Receipt
        reservation={{
          ...bill,
          startAt,
          guests,
          tableLabel,
          hall: choice.hall,
          guestName: party.name,
        }}
      />
      {children}
      <PaymentNotice bill={bill} minSpend={minSpend} />
      {!isPastDeadline && <Notice icon={Clock} message={t("wizard.confirm.deadline", times)} />}
      {Boolean(note) && <Notice icon={MessageSquareText} message={note} />}
      {!club.settings.autoConfirm && <Notice message={t("wizard.confirm.needsApproval")} />}
    </>
  );
};

export default DraftReceipt;
