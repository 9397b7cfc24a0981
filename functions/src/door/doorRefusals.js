import { formatClockTime, parseBusinessDate } from "@khazri/domain/businessDate";
import { defineRefusals } from "../core/refusal.js";

/** Each definition that takes a parameter takes the reservation. */
export const doorRefusals = defineRefusals({
  unknownCode: () => ({
    status: "not-found",
    message: "scannedCode matches no qrToken, entryCode or barcode.",
    detail: {
      az: "Bu kod üzrə rezervasiya tapılmadı.",
      en: "No reservation has this code.",
      ru: "Брони с таким кодом нет.",
    },
  }),
  ambiguousCode: () => ({
    status: "failed-precondition",
    message: "scannedCode is the entryCode of several reservations on this business date.",
    detail: {
      az: "Bu kod bir neçə rezervasiyaya uyğundur. QR kodu oxudun və ya qonağı siyahıdan tapın.",
      en: "More than one reservation has this code. Scan the QR, or find the guest in the list.",
      ru: "Этот код подходит к нескольким броням. Отсканируйте QR или найдите гостя в списке.",
    },
  }),
  alreadyCheckedIn: ({ id, checkedInAt }) => ({
    status: "failed-precondition",
    message: `Reservation ${id} is already seated.`,
    data: { reservationId: id, checkedInAt: new Date(checkedInAt).toISOString() },
    detail: {
      az: `Qonaq artıq içəridədir. Giriş vaxtı: ${formatClockTime(checkedInAt)}.`,
      en: `Already in since ${formatClockTime(checkedInAt)}.`,
      ru: `Гость уже в клубе с ${formatClockTime(checkedInAt)}.`,
    },
  }),
  notConfirmed: ({ id }) => ({
    status: "failed-precondition",
    message: `Reservation ${id} is pending and confirmsPending is not set.`,
    data: { reservationId: id },
    detail: {
      az: "Bu rezervasiya hələ təsdiqlənməyib.",
      en: "This reservation is not confirmed yet.",
      ru: "Эта бронь ещё не подтверждена.",
    },
  }),
  wrongNight: ({ id, businessDate }) => {
    const date = parseBusinessDate(businessDate).format("DD.MM.YYYY");
    return {
      status: "failed-precondition",
      message: `Reservation ${id} is for business date ${businessDate}.`,
      data: { reservationId: id, businessDate },
      detail: {
        az: `Bu rezervasiya başqa gecə üçündür: ${date}.`,
        en: `This reservation is for another night: ${date}.`,
        ru: `Эта бронь на другую ночь: ${date}.`,
      },
    };
  },
  reservationCancelled: ({ id }) => ({
    status: "failed-precondition",
    message: `Reservation ${id} is cancelled.`,
    data: { reservationId: id },
    detail: {
      az: "Bu rezervasiya ləğv edilib.",
      en: "This reservation has been cancelled.",
      ru: "Эта бронь отменена.",
    },
  }),
  billPaid: ({ id }) => ({
    status: "failed-precondition",
    message: `Reservation ${id} has status billCompleted.`,
    data: { reservationId: id },
    detail: {
      az: "Hesab ödənilib.",
      en: "The bill is paid.",
      ru: "Счёт оплачен.",
    },
  }),
});
