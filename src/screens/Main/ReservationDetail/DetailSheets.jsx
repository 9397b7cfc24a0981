import CancelReservationSheet from "@components/reservation/CancelReservationSheet";
import ChangeTimeSheet from "@components/reservation/ChangeTimeSheet";
import EditGuestsSheet from "@components/reservation/EditGuestsSheet";
import DeadlineSheet from "./DeadlineSheet";
import UndoCheckInSheet from "./UndoCheckInSheet";

const SHEETS = {
  updateGuestCount: EditGuestsSheet,
  changeArrivalTime: ChangeTimeSheet,
  cancel: CancelReservationSheet,
  undoCheckIn: UndoCheckInSheet,
  deadline: DeadlineSheet,
};

const DetailSheets = ({ reservation, openSheet, onClose }) =>
  Object.entries(SHEETS).map(([name, SheetComponent]) => (
    <SheetComponent
      key={name}
      reservation={reservation}
      isVisible={name === openSheet}
      onClose={onClose}
    />
  ));

export default DetailSheets;
