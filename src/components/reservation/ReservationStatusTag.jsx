import { useTranslation } from "react-i18next";
import Tag from "../Tag";
import { STATUS_APPEARANCES } from "./statusAppearance";

const ReservationStatusTag = ({ status, style }) => {
  const { t } = useTranslation();
  return (
    <Tag {...STATUS_APPEARANCES[status]} label={t(`reservation.status.${status}`)} style={style} />
  );
};

export default ReservationStatusTag;
