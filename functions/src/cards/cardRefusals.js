import { maskCardNumber } from "@khazri/domain/cards";
import { formatMoney } from "@khazri/domain/money";
import { defineRefusals } from "../core/refusal.js";

export const cardRefusals = defineRefusals({
  cardNotFound: ({ memberCardId }) => ({
    status: "not-found",
    message: `Member card ${memberCardId} does not exist.`,
    detail: { az: "Kart tapılmadı.", en: "Card not found.", ru: "Карта не найдена." },
  }),
  cardNumberTaken: () => ({
    status: "already-exists",
    message: "cardNumber belongs to another member card.",
    detail: {
      az: "Bu nömrə ilə kart artıq verilib. Nömrəni yoxlayın.",
      en: "A card with this number has already been issued. Check the number.",
      ru: "Карта с таким номером уже выдана. Проверьте номер.",
    },
  }),
  tooManyCards: ({ maxCardCount }) => ({
    status: "failed-precondition",
    message: `The user already has ${maxCardCount} member cards.`,
    detail: {
      az: `Bir üzvün ən çox ${maxCardCount} kartı ola bilər.`,
      en: `A member can have at most ${maxCardCount} cards.`,
      ru: `У члена клуба может быть не больше ${maxCardCount} карт.`,
    },
  }),
  cardBlocked: ({ id, cardNumber }) => ({
    status: "failed-precondition",
    message: `Member card ${id} is blocked.`,
    detail: {
      az: `${maskCardNumber(cardNumber)} kartı bloklanıb.`,
      en: `Card ${maskCardNumber(cardNumber)} is blocked.`,
      ru: `Карта ${maskCardNumber(cardNumber)} заблокирована.`,
    },
  }),
  insufficientBalance: ({ balance, amount }) => ({
    status: "failed-precondition",
    message: `amount ${amount} exceeds balance ${balance}.`,
    data: { balance },
    detail: {
      az: `Kartda kifayət qədər vəsait yoxdur. Balans: ${formatMoney(balance, "az")}.`,
      en: `There is not enough on the card. Its balance is ${formatMoney(balance, "en")}.`,
      ru: `На карте недостаточно средств. Баланс: ${formatMoney(balance, "ru")}.`,
    },
  }),
  transactionNotFound: ({ transactionId }) => ({
    status: "not-found",
    message: `Transaction ${transactionId} does not exist.`,
    detail: {
      az: "Əməliyyat tapılmadı.",
      en: "Transaction not found.",
      ru: "Операция не найдена.",
    },
  }),
  notATopUp: ({ id, type }) => ({
    status: "failed-precondition",
    message: `Transaction ${id} has type ${type}; expected topup.`,
    detail: {
      az: "Yalnız balans artımını ləğv etmək olar.",
      en: "Only a top-up can be reversed.",
      ru: "Отменить можно только пополнение.",
    },
  }),
  notASpend: ({ id, type }) => ({
    status: "failed-precondition",
    message: `Transaction ${id} has type ${type}; expected spend.`,
    detail: {
      az: "Yalnız kartla edilən ödənişi qaytarmaq olar.",
      en: "Only a payment by card can be refunded.",
      ru: "Вернуть можно только оплату картой.",
    },
  }),
  refundTooLarge: ({ amount, refundableAmount }) => ({
    status: "failed-precondition",
    message: `amount ${amount} exceeds the refundable amount ${refundableAmount}.`,
    data: { refundableAmount },
    detail:
      refundableAmount === 0
        ? {
            az: "Bu ödəniş artıq tam qaytarılıb.",
            en: "This payment has already been refunded in full.",
            ru: "Этот платёж уже возвращён полностью.",
          }
        : {
            az: `Bu ödənişdən ən çox ${formatMoney(refundableAmount, "az")} qaytarmaq olar.`,
            en: `At most ${formatMoney(refundableAmount, "en")} of this payment can be refunded.`,
            ru: `По этому платежу можно вернуть не больше ${formatMoney(refundableAmount, "ru")}.`,
          },
  }),
});
