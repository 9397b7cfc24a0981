import CalendarX from "lucide-react-native/icons/calendar-x";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { isUpcomingStatus } from "@khazri/domain/reservationStatus";
import { sumBalances } from "@components/card/cardLists";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";

const DeletionEffects = ({ memberCards, reservations }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const clubPhone = useResource("venue").data?.phone;
  const balance = sumBalances(memberCards);
  const upcomingCount = reservations.filter(({ status }) => isUpcomingStatus(status)).length;

  return (
    <>
      {balance > 0 && (
        <Notice
          isBoxed
          tone="warning"
          title={t("profile.balanceWarningTitle", { amount: formatMoney(balance) })}
          message={t("profile.balanceWarning")}
          actionLabel={clubPhone && t("common.callClub")}
          onAction={() => callPhone(clubPhone)}
        />
      )}
      <Surface isList>
        <ListRow icon={UserRoundX} title={t("profile.deletesPersonalData")} />
        {upcomingCount > 0 && (
          <ListRow
            icon={CalendarX}
            title={t("profile.cancelsReservations", { count: upcomingCount })}
          />
        )}
        <ListRow icon={ReceiptText} title={t("profile.keepsLedger")} />
      </Surface>
    </>
  );
};

export default DeletionEffects;
