import Clock from "lucide-react-native/icons/clock";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Wallet from "lucide-react-native/icons/wallet";
import { Trans, useTranslation } from "react-i18next";
import {
  getCancellationDeadline,
  getNoShowTime,
  isPastCancellationDeadline,
} from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";
import { calculateMinimumTotal } from "@khazri/domain/totals";
import AppText from "@components/AppText";
import Notice from "@components/Notice";
import Receipt from "@components/receipt/Receipt";
import useFormatters from "@hooks/useFormatters";
import { useWizard } from "../WizardContext";
import SoldOutNotice from "./SoldOutNotice";

/** The receipt that Reserve would create, and the terms that come with it. */
const DraftReceipt = ({ children }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { club, draft, choice, bill, party, now, isAdmin } = useWizard();
  const { startAt, guests } = draft;
  const { label: tableLabel, minSpend } = choice.table;
  const minimumTotal = calculateMinimumTotal({ ...bill, minSpend });
  const isPastDeadline = isPastCancellationDeadline(startAt, now);
  const note = draft.note.trim();
  const times = {
    deadline: formatClockTime(getCancellationDeadline(startAt)),
    noShowTime: formatClockTime(getNoShowTime(startAt)),
  };

  const minimumTotalMessage = (
    <Trans
      t={t}
      i18nKey="wizard.confirm.minimumTotal"
      values={{ minSpend: formatPrice(minSpend), total: formatPrice(minimumTotal) }}
      components={{ amount: <AppText variant="smallStrong" /> }}
    />
  );

  return (
    <>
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
      <Notice
        icon={Wallet}
        message={minimumTotal > bill.total ? minimumTotalMessage : t("wizard.confirm.payAtClub")}
      />
      {!isPastDeadline && <Notice icon={Clock} message={t("wizard.confirm.deadline", times)} />}
      {Boolean(note) && <Notice icon={MessageSquareText} message={note} />}
      {!club.settings.autoConfirm && <Notice message={t("wizard.confirm.needsApproval")} />}
    </>
  );
};

export default DraftReceipt;
