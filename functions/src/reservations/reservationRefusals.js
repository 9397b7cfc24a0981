import { defineRefusals } from "../core/refusal.js";

const STATUS_DETAILS = {
  pending: {
    az: "Bu rezervasiya hələ təsdiqlənməyib.",
    en: "This reservation is not confirmed yet.",
    ru: "Эта бронь ещё не подтверждена.",
  },
  confirmed: {
    az: "Qonaqlar hələ gəlməyib.",
    en: "This party has not checked in yet.",
    ru: "Гости ещё не пришли.",
  },
  seated: {
    az: "Bu rezervasiya üzrə giriş artıq qeydə alınıb.",
    en: "This reservation is already checked in.",
    ru: "По этой брони уже отмечен вход.",
  },
  billCompleted: {
    az: "Bu rezervasiyanın hesabı artıq bağlanıb.",
    en: "The bill for this reservation is already paid.",
    ru: "Счёт по этой брони уже закрыт.",
  },
  cancelled: {
    az: "Bu rezervasiya ləğv edilib.",
    en: "This reservation has been cancelled.",
    ru: "Эта бронь отменена.",
  },
  noShow: {
    az: "Qonaqlar vaxtında gəlmədiyi üçün bu rezervasiya bağlanıb.",
    en: "This reservation lapsed because the party did not arrive in time.",
    ru: "Эта бронь снята: гости не пришли вовремя.",
  },
};

/** Refusals for the state of a reservation, a table, the menu or the member. */
export const reservationRefusals = defineRefusals({
  reservationNotFound: ({ reservationId }) => ({
    status: "not-found",
    message: `Reservation ${reservationId} does not exist or belongs to another user.`,
    detail: {
      az: "Rezervasiya tapılmadı.",
      en: "We could not find that reservation.",
      ru: "Бронь не найдена.",
    },
  }),
  wrongStatus: ({ status }) => ({
    status: "failed-precondition",
    message: `The action is not allowed in status ${status}.`,
    data: { status },
    detail: STATUS_DETAILS[status],
  }),
  tableNotFound: ({ tableId }) => ({
    status: "not-found",
    message: `Table ${tableId} does not exist.`,
    detail: {
      az: "Bu masa artıq planda yoxdur. Başqa masa seçin.",
      en: "That table is no longer on the plan. Choose another one.",
      ru: "Этого стола больше нет на схеме. Выберите другой.",
    },
  }),
  tableTaken: ({ tableLabel, reservationId = null }) => ({
    status: "already-exists",
    message: `Table ${tableLabel} has an active reservation on that business date.`,
    data: { reservationId },
    detail: {
      az: `${tableLabel} masası həmin gecəyə artıq rezerv edilib. Başqa masa seçin.`,
      en: `Table ${tableLabel} is already booked for that night. Please choose another table.`,
      ru: `Стол ${tableLabel} на эту ночь уже забронирован. Выберите другой стол.`,
    },
  }),
  tableHeld: ({ tableLabel }) => ({
    status: "already-exists",
    message: `Table ${tableLabel} is held by another user.`,
    detail: {
      az: `${tableLabel} masasını hazırda başqa qonaq rezerv edir. Başqa masa seçin və ya bir neçə dəqiqə sonra yoxlayın.`,
      en: `Another guest is booking table ${tableLabel} right now. Choose another table, or check back in a few minutes.`,
      ru: `Стол ${tableLabel} сейчас бронирует другой гость. Выберите другой или проверьте через несколько минут.`,
    },
  }),
  tableUnavailable: ({ tableLabel }) => ({
    status: "already-exists",
    message: `Table ${tableLabel} is unavailable on that business date.`,
    detail: {
      az: `${tableLabel} masası həmin gecə rezervasiyaya bağlıdır. Başqa masa seçin.`,
      en: `Table ${tableLabel} is not available that night. Please choose another table.`,
      ru: `Стол ${tableLabel} в эту ночь недоступен. Выберите другой стол.`,
    },
  }),
  menuItemUnavailable: ({ menuItemIds }) => ({
    status: "failed-precondition",
    message: `Menu items ${menuItemIds.join(", ")} are missing or unavailable.`,
    data: { menuItemIds },
    detail: {
      az: "Sifarişdəki bəzi məhsullar artıq mövcud deyil. Sifarişi yoxlayın.",
      en: "Something in the order is no longer available. Please review the order.",
      ru: "Некоторых позиций из заказа больше нет. Проверьте заказ.",
    },
  }),
  totalChanged: ({ expectedTotal, bill }) => ({
    status: "failed-precondition",
    message: `expectedTotal ${expectedTotal} differs from total ${bill.total}.`,
    data: bill,
    detail: {
      az: "Yekun məbləğ dəyişib. Yeni qəbzi yoxlayıb yenidən təsdiqləyin.",
      en: "The total has changed. Check the new receipt and confirm again.",
      ru: "Сумма изменилась. Проверьте новый чек и подтвердите ещё раз.",
    },
  }),
  memberDisabled: ({ userId }) => ({
    status: "failed-precondition",
    message: `User ${userId} is disabled or deleted.`,
    detail: {
      az: "Bu üzvün hesabı aktiv deyil.",
      en: "This member's account is not active.",
      ru: "Аккаунт этого участника неактивен.",
    },
  }),
});
