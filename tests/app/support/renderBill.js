import { getResourceKey } from "@redux/resourceKey";
import Bill from "@screens/Admin/Bill/Bill";
import { buildManagerProfile, buildMemberCard, buildReservation } from "./builders";
import { pressButtonsInOrder } from "./pressButtonsInOrder";
import { renderScreen } from "./renderScreen";

const params = { reservationId: "reservation-1" };
const reservationKey = getResourceKey("reservation", params);

/** 2 × Prosecco: a subtotal of 180 ₼, a total of 198 ₼ and a minimum spend of 250 ₼. */
export const buildOpenBill = (overrides) => buildReservation({ status: "seated", ...overrides });

export const renderBill = async ({
  reservation = buildOpenBill(),
  cards = [buildMemberCard()],
  profile = buildManagerProfile(),
  ...options
} = {}) => {
  const result = await renderScreen(Bill, {
    params,
    resources: {
      profile,
      [reservationKey]: reservation,
      [getResourceKey("memberCards", { userId: "leyla" })]: cards,
    },
    ...options,
  });
  return {
    ...result,
    deliverReservation: (data) => result.deliverResource(reservationKey, data),
    pressButtons: (...names) => pressButtonsInOrder(result.user, names),
  };
};
