import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { getCancellationDeadline } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Sheet from "@components/Sheet";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";

const DeadlineSheet = ({ reservation, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { data: venue } = useResource("venue");
  const time = formatClockTime(getCancellationDeadline(reservation.startAt));

  return (
    <Sheet
      isVisible={isVisible}
      title={t("reservation.deadline.title")}
      onClose={onClose}
      footer={
        <>
          {venue && (
            <Button
              label={t("common.callClub")}
              icon={Phone}
              onPress={() => callPhone(venue.phone)}
            />
          )}
          <Button label={t("reservation.cancel.keep")} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="textMuted">{t("reservation.deadline.message", { time })}</AppText>
    </Sheet>
  );
};

export default DeadlineSheet;
