import {
  getActionError,
  getCheckInError,
  isActionAllowed,
  isActiveStatus,
} from "@khazri/domain/reservationStatus";

const EDIT_ACTIONS = ["updateGuestCount", "changeArrivalTime", "updatePreOrder", "move", "cancel"];

/**
 * Returns the names of the actions that the screen offers. The last of `mainActions` is the primary
 * one. `editActions` keeps an action that is past its deadline, so that pressing it can explain.
 *
 * @returns {{ mainActions: string[], editActions: string[] }}
 */
const listActions = ({ reservation, now, isAdmin, isOwner }) => {
  const conditions = { reservation, now, isAdmin };
  const canDecline = !isOwner && isActionAllowed("confirm", conditions);
  const canCheckIn = isAdmin && getCheckInError({ reservation, now }) === null;

  const mainActions = [
    canDecline && "decline",
    isActionAllowed("confirm", conditions) && "confirm",
    isOwner && !isActiveStatus(reservation.status) && "bookAgain",
    canCheckIn && "checkIn",
    isActionAllowed("undoCheckIn", conditions) && "undoCheckIn",
    isActionAllowed("editBill", conditions) && "editBill",
  ].filter(Boolean);

  const editActions = EDIT_ACTIONS.filter(
    (action) => getActionError(action, conditions) !== "wrongStatus",
  ).filter((action) => !(action === "cancel" && canDecline));

  return { mainActions, editActions };
};

export default listActions;
