import { useTranslation } from "react-i18next";
import { getMaxPartySize } from "@khazri/domain/bookingRules";
import { seatWalkIn } from "@api/services/nightService";
import WalkInSheet from "@components/party/WalkInSheet";

const TableWalkInSheet = ({ table, settings, ...sheetProps }) => {
  const { t } = useTranslation();

  return (
    <WalkInSheet
      {...sheetProps}
      title={t("floor.walkIn.title")}
      subtitle={[
        t("floor.table.title", { table: table.label }),
        t("floor.seatCount", { count: table.seats }),
      ].join(" · ")}
      confirmLabel={t("floor.walkIn.confirm", { table: table.label })}
      maxGuestCount={getMaxPartySize(table, settings)}
      sendRequest={seatWalkIn}
      buildRequest={({ guestCount, ...party }) => ({
        ...party,
        guests: guestCount,
        tableId: table.id,
      })}
      getSuccessMessage={(name) => t("floor.walkIn.done", { name, table: table.label })}
    />
  );
};

export default TableWalkInSheet;
