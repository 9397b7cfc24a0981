import { useTranslation } from "react-i18next";
import { formatClockTime } from "@khazri/domain/businessDate";
import { isUpcomingStatus } from "@khazri/domain/reservationStatus";
import AppText from "@components/AppText";
import useFormatters from "@hooks/useFormatters";

const DetailLine = ({ text, color = "textMuted", numberOfLines }) =>
  text ? (
    <AppText variant="small" color={color} numberOfLines={numberOfLines}>
      {text}
    </AppText>
  ) : null;

const joinParts = (parts) => parts.filter(Boolean).join(" · ");

const PartyDetails = ({ reservation }) => {
  const { t } = useTranslation();
  const { formatPrice, translateField } = useFormatters();
  const { status, orderLines, subtotal, total, minSpend, note, checkedInAt } = reservation;

  if (status === "cancelled" || status === "noShow") {
    return <DetailLine text={reservation.cancellationReason} />;
  }

  const noteLine = <DetailLine text={note && t("night.note", { note })} color="text" />;

  if (isUpcomingStatus(status)) {
    const formatLine = (line) => `${line.qty}\u00A0×\u00A0${translateField(line, "name")}`;
    return (
      <>
        <DetailLine
          text={joinParts([
            subtotal > 0
              ? t("night.preOrder", { amount: formatPrice(subtotal) })
              : t("night.noPreOrder"),
            minSpend > 0 && t("night.minimum", { amount: formatPrice(minSpend) }),
          ])}
        />
        <DetailLine text={joinParts(orderLines.map(formatLine))} numberOfLines={2} />
        {noteLine}
      </>
    );
  }

  return (
    <>
      <DetailLine
        text={joinParts([
          t("night.billTotal", { amount: formatPrice(total) }),
          checkedInAt && t("night.arrivedAt", { time: formatClockTime(checkedInAt) }),
        ])}
      />
      {noteLine}
    </>
  );
};

export default PartyDetails;
