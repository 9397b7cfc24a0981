import { CANCELLATION_NOTICE_MS } from "@khazri/domain/bookingRules";
import { formatOpeningHours, HOUR_MS } from "@khazri/domain/businessDate";
import { defineRefusals } from "../core/refusal.js";

const NOTICE_HOURS = CANCELLATION_NOTICE_MS / HOUR_MS;

/** Refusals for the club's booking rules. The codes are those that the domain's checks return. */
export const ruleRefusals = defineRefusals({
  bookingDisabled: () => ({
    status: "failed-precondition",
    message: "mobileReservationEnabled is false.",
    detail: {
      az: "Tətbiqdən rezervasiya hazırda dayandırılıb. Kluba zəng edin.",
      en: "Booking in the app is paused right now. Please call the club.",
      ru: "Бронирование в приложении приостановлено. Позвоните в клуб.",
    },
  }),
  requestNotReceived: () => ({
    status: "not-found",
    message: "isReplayOnly is true and no reservation has this clientRequestId.",
    detail: {
      az: "Sorğunuz kluba çatmayıb. Masa hələ lazımdırsa, yenidən rezerv edin.",
      en: "Your request never reached the club. If you still want a table, please reserve again.",
      ru: "Ваш запрос не дошёл до клуба. Если стол ещё нужен, забронируйте его снова.",
    },
  }),
  startTimeNotOnSlot: () => ({
    status: "failed-precondition",
    message: "startAt is not on the hour or the half hour.",
    detail: {
      az: "Siyahıdakı vaxtlardan birini seçin.",
      en: "Choose a time on the hour or half hour.",
      ru: "Выберите время, кратное получасу.",
    },
  }),
  startTimePassed: () => ({
    status: "failed-precondition",
    message: "startAt is in the past.",
    detail: {
      az: "Bu vaxt artıq keçib. Daha gec vaxt seçin.",
      en: "That time has passed. Choose a later one.",
      ru: "Это время уже прошло. Выберите более позднее.",
    },
  }),
  outsideOpeningHours: ({ openHour, closeHour }) => {
    const hours = formatOpeningHours({ openHour, closeHour });
    return {
      status: "failed-precondition",
      message: `startAt is outside openHour ${openHour} to closeHour ${closeHour}.`,
      detail: {
        az: `Klubun iş saatları: ${hours}. Bağlanışdan əvvəlki vaxtı seçin.`,
        en: `The club is open ${hours}. Choose a time within those hours.`,
        ru: `Клуб открыт ${hours}. Выберите время в часы работы.`,
      },
    };
  },
  datePassed: () => ({
    status: "failed-precondition",
    message: "The business date is in the past.",
    detail: {
      az: "Bu gecə artıq keçib. Başqa tarix seçin.",
      en: "That night has passed. Choose another date.",
      ru: "Эта ночь уже прошла. Выберите другую дату.",
    },
  }),
  tooFarAhead: ({ maxDaysAhead }) => ({
    status: "failed-precondition",
    message: `The business date is more than maxDaysAhead ${maxDaysAhead} away.`,
    detail: {
      az: "Bu tarix üçün rezervasiya hələ açılmayıb. Daha yaxın tarix seçin.",
      en: "Booking for that night has not opened yet. Choose an earlier date.",
      ru: "Бронь на эту дату ещё не открыта. Выберите дату поближе.",
    },
  }),
  clubClosed: () => ({
    status: "failed-precondition",
    message: "The business date is in closedDates.",
    detail: {
      az: "Həmin gecə klub bağlıdır. Başqa tarix seçin.",
      en: "The club is closed that night. Choose another date.",
      ru: "В эту ночь клуб закрыт. Выберите другую дату.",
    },
  }),
  differentNight: () => ({
    status: "failed-precondition",
    message: "startAt is not on the reservation's business date.",
    detail: {
      az: "Vaxtı yalnız eyni gecə ərzində dəyişmək olar. Başqa gecə üçün yeni rezervasiya edin.",
      en: "The time can change only within the same night. For another night, book again.",
      ru: "Время можно изменить только в пределах той же ночи. На другую дату оформите новую бронь.",
    },
  }),
  invalidPartySize: ({ tableLabel, maxPartySize }) => ({
    status: "failed-precondition",
    message: `guests is not between 1 and ${maxPartySize}.`,
    data: { maxPartySize },
    detail: {
      az: `${tableLabel} masası ən çox ${maxPartySize} qonaq üçündür.`,
      en: `Table ${tableLabel} takes a party of up to ${maxPartySize}.`,
      ru: `Максимум гостей за столом ${tableLabel} — ${maxPartySize}.`,
    },
  }),
  tooManyReservations: ({ maxTablesPerGuest }) => ({
    status: "failed-precondition",
    message: `The user has maxTablesPerGuest ${maxTablesPerGuest} active reservations that date.`,
    detail: {
      az: `Bir gecəyə ən çox ${maxTablesPerGuest} masa rezerv etmək olar. Daha çoxu üçün kluba zəng edin.`,
      en: `The limit of tables per guest for one night is ${maxTablesPerGuest}. For more, call the club.`,
      ru: `Максимум столов на гостя за одну ночь — ${maxTablesPerGuest}. Если нужно больше, позвоните в клуб.`,
    },
  }),
  deadlinePassed: () => ({
    status: "failed-precondition",
    message: `startAt is less than ${NOTICE_HOURS} hours away.`,
    detail: {
      az: `Rezervasiyanı ən geci ${NOTICE_HOURS} saat əvvəl dəyişmək və ya ləğv etmək olar. Kluba zəng edin.`,
      en: `Changes and cancellations close ${NOTICE_HOURS} hours before the start. Please call the club.`,
      ru: `Изменить или отменить бронь можно не позднее чем за ${NOTICE_HOURS} часа до начала. Позвоните в клуб.`,
    },
  }),
  bookingLimitReached: () => ({
    status: "resource-exhausted",
    message: "The user has reached the hourly limit of new reservations.",
    detail: {
      az: "Qısa müddətdə çox sayda rezervasiya etmisiniz. Bir az sonra cəhd edin və ya kluba zəng edin.",
      en: "You have made many reservations in a short time. Try later, or call the club.",
      ru: "Слишком много броней за короткое время. Попробуйте позже или позвоните в клуб.",
    },
  }),
  holdLimitReached: () => ({
    status: "resource-exhausted",
    message: "The user has reached the hourly limit of hold time or hold count.",
    detail: {
      az: "Masanı sizin üçün daha saxlaya bilmirik, amma boş olduqca onu rezerv edə bilərsiniz.",
      en: "We cannot hold the table any longer, but you can still book it while it is free.",
      ru: "Мы больше не можем придержать стол, но вы можете забронировать его, пока он свободен.",
    },
  }),
});
