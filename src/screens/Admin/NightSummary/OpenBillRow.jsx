import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import ListRow from "@components/ListRow";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";

const OpenBillRow = ({ reservation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { id, guestName, tableLabel, guests, total } = reservation;

  return (
    <ListRow
      leading={<Avatar name={guestName} />}
      title={guestName || t("summary.deletedAccount")}
      subtitle={`${tableLabel} · ${t("common.guestCount", { count: guests })}`}
      trailing={<AppText variant="bodyStrong">{formatMoney(total)}</AppText>}
      hasChevron={false}
      onPress={() => navigation.navigate(routeNames.bill, { reservationId: id })}
    />
  );
};

export default memo(OpenBillRow);
