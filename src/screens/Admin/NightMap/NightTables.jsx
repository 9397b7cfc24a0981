import { getPartySizeError } from "@khazri/domain/bookingRules";
import { formatClockTime } from "@khazri/domain/businessDate";
import { getTableConflictError, getTableStatus } from "@khazri/domain/tableStatus";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import HallBrowser from "@components/floorPlan/HallBrowser";
import { STATUS_APPEARANCES } from "@components/reservation/statusAppearance";
import useNow from "@hooks/useNow";
import { presentToast } from "@utils/toast";
import MoveSheet from "./MoveSheet";
import PartyCounts from "./PartyCounts";
import TableSheet from "./TableSheet";
import TableWalkInSheet from "./TableWalkInSheet";
import useTableSheets from "./useTableSheets";

/** The plan with each table's party, and the sheets that a table opens. `reservations` are active. */
const NightTables = ({
  businessDate,
  settings,
  availability,
  reservations,
  movingReservation,
  onStartMove,
  onFinishMove,
  ...browserProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { tableId, openSheet, closeSheet, getSheetProps } = useTableSheets();

  const table = browserProps.tables.find(({ id }) => id === tableId);
  const tableAvailability = availability.find((item) => item.tableId === tableId);
  const tableStatus = table && getTableStatus({ table, availability: tableAvailability, now });

  const buildCaption = ({ guestName, guests, startAt, status }) => ({
    ...STATUS_APPEARANCES[status],
    text: guestName,
    detail: [
      formatClockTime(startAt),
      t("common.guestCount", { count: guests }),
      t(`reservation.status.${status}`),
    ].join(" · "),
  });

  const canReceiveParty = (candidate, status) =>
    !getTableConflictError(status, true) &&
    !getPartySizeError({ guests: movingReservation.guests, table: candidate, settings });

  const explainMoveRefusal = ({ label }, status) =>
    presentToast({
      tone: "warning",
      message: t(`floor.refusals.${status === "reserved" ? "reserved" : "tooSmall"}`, {
        table: label,
      }),
    });

  return (
    <>
      <HallBrowser
        {...browserProps}
        availability={availability}
        captions={Object.fromEntries(
          reservations.map((item) => [item.tableId, buildCaption(item)]),
        )}
        selectedTableId={movingReservation?.tableId}
        isTableSelectable={movingReservation ? canReceiveParty : () => true}
        onTablePress={(pressedTable) =>
          openSheet(movingReservation ? "move" : "table", pressedTable)
        }
        onUnselectablePress={explainMoveRefusal}
      />
      <PartyCounts reservations={reservations} />
      {table && (
        <>
          <TableSheet
            {...getSheetProps("table")}
            businessDate={businessDate}
            table={table}
            status={tableStatus}
            isBlocked={tableAvailability?.status === "unavailable"}
            reservation={reservations.find((item) => item.tableId === tableId)}
            onNavigate={(routeName, params) =>
              closeSheet(() => navigation.navigate(routeName, params))
            }
            onMove={(reservationId) => closeSheet(() => onStartMove(reservationId))}
            onSeatWalkIn={() => closeSheet(() => openSheet("walkIn", table))}
          />
          <TableWalkInSheet {...getSheetProps("walkIn")} table={table} settings={settings} />
          {movingReservation && (
            <MoveSheet
              {...getSheetProps("move")}
              reservation={movingReservation}
              table={table}
              status={tableStatus}
              onMoved={() => closeSheet(onFinishMove)}
            />
          )}
        </>
      )}
    </>
  );
};

export default NightTables;
