import { formatMoney } from "@khazri/domain/money";
import { defineRefusals } from "../core/refusal.js";

export const billRefusals = defineRefusals({
  billTooLarge: ({ lineCount, subtotal }) => ({
    status: "failed-precondition",
    message: `A bill of ${lineCount} lines with subtotal ${subtotal} exceeds the size limits.`,
    detail: {
      az: "Hesab sətir və ya məbləğ həddini keçir. Onu bağlayıb yeni hesab açın.",
      en: "That would exceed the limit for one bill. Complete it and start a new one.",
      ru: "Превышен лимит одного счёта. Закройте его и откройте новый.",
    },
  }),
  billLineChanged: ({ lineId }) => ({
    status: "failed-precondition",
    message: `Order line ${lineId} does not exist or has a lower qty than requested.`,
    detail: {
      az: "Bu sətir artıq dəyişdirilib və ya silinib. Hesabı yoxlayın.",
      en: "This line has already been changed or removed. Check the bill.",
      ru: "Эту позицию уже изменили или удалили. Проверьте счёт.",
    },
  }),
  noShortfall: ({ subtotal, minSpend }) => ({
    status: "failed-precondition",
    message: `subtotal ${subtotal} is not below minSpend ${minSpend}.`,
    detail: {
      az: "Hesab artıq minimum məbləğə çatıb.",
      en: "The bill already meets the minimum spend.",
      ru: "Минимальная сумма заказа уже набрана.",
    },
  }),
  cardNotOfGuest: ({ memberCardId }) => ({
    status: "failed-precondition",
    message: `Member card ${memberCardId} does not belong to the reservation's userId.`,
    detail: {
      az: "Hesabı yalnız rezervasiya sahibinin kartı ilə ödəmək olar.",
      en: "Only a card of the guest on this reservation can pay its bill.",
      ru: "Оплатить счёт можно только картой гостя, на которого оформлена бронь.",
    },
  }),
  cardAmountAboveTotal: ({ cardAmount, total }) => ({
    status: "failed-precondition",
    message: `cardAmount ${cardAmount} exceeds total ${total}.`,
    detail: {
      az: `Kartdan ən çox hesabın məbləği qədər çıxmaq olar: ${formatMoney(total, "az")}.`,
      en: `The card can pay at most the bill's total, ${formatMoney(total, "en")}.`,
      ru: `С карты можно списать не больше суммы счёта: ${formatMoney(total, "ru")}.`,
    },
  }),
});
