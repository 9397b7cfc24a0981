export { saveMenuItem, setMenuItemAvailability } from "./menuItems.js";
export { sendAnnouncement } from "./sendAnnouncement.js";
export { updateReservationSettings } from "./updateReservationSettings.js";
export { updateTable } from "./updateTable.js";
