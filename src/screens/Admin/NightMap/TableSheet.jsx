import { useTranslation } from "react-i18next";
import { setTableBlocked } from "@api/services/floorService";
import OfflineNotice from "@components/OfflineNotice";
import Sheet from "@components/Sheet";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import ReservedTableActions from "./ReservedTableActions";
import VacantTableActions from "./VacantTableActions";

const TableSheet = ({
  businessDate,
  table,
  status,
  isBlocked,
  reservation,
  isVisible,
  onNavigate,
  onMove,
  onSeatWalkIn,
  onClose,
  onHidden,
}) => {
  const { t } = useTranslation();
  const { formatNight, formatPrice } = useFormatters();
  const blockAction = useServerAction(setTableBlocked);

  const toggleBlock = async () => {
    const request = { tableId: table.id, businessDate, isBlocked: !isBlocked };
    const { isSuccess } = await blockAction.run(request);
    if (isSuccess) {
      const names = { table: table.label, night: formatNight(businessDate) };
      onClose();
      presentToast({
        message: isBlocked ? t("floor.table.unblocked", names) : t("floor.table.blocked", names),
      });
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t("floor.table.title", { table: table.label })}
      subtitle={[
        t("floor.seatCount", { count: table.seats }),
        t("night.minimum", { amount: formatPrice(table.minSpend) }),
      ].join(" · ")}
      isDismissible={!blockAction.isPending}
      onClose={onClose}
      onHidden={() => {
        blockAction.clearError();
        onHidden();
      }}
    >
      {reservation ? (
        <ReservedTableActions reservation={reservation} onNavigate={onNavigate} onMove={onMove} />
      ) : (
        <VacantTableActions
          businessDate={businessDate}
          table={table}
          status={status}
          isBlocked={isBlocked}
          blockAction={blockAction}
          onToggleBlock={toggleBlock}
          onNavigate={onNavigate}
          onSeatWalkIn={onSeatWalkIn}
        />
      )}
      <OfflineNotice />
    </Sheet>
  );
};

export default TableSheet;
