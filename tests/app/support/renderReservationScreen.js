import { getResourceKey } from "@redux/resourceKey";
import { renderScreen } from "./renderScreen";

const RESERVATION_ID = "reservation-1";

/** The resource key of the reservation that buildReservation returns. */
export const RESERVATION_KEY = getResourceKey("reservation", { reservationId: RESERVATION_ID });

/** Renders a screen whose `reservationId` is that of `reservation`: data, null, LOADING or FAILED. */
export const renderReservationScreen = (
  ScreenComponent,
  reservation,
  { params, resources, ...options } = {},
) =>
  renderScreen(ScreenComponent, {
    params: { reservationId: RESERVATION_ID, ...params },
    resources: { [RESERVATION_KEY]: reservation, ...resources },
    ...options,
  });
