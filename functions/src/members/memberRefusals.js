import { defineRefusals } from "../core/refusal.js";

export const memberRefusals = defineRefusals({
  memberNotFound: ({ userId }) => ({
    status: "not-found",
    message: `User ${userId} does not exist.`,
    detail: { az: "Üzv tapılmadı.", en: "Member not found.", ru: "Член клуба не найден." },
  }),
  unknownCardNumber: () => ({
    status: "not-found",
    message: "cardNumber belongs to no existing user.",
    detail: {
      az: "Bu kart nömrəsi ilə üzv tapılmadı.",
      en: "No member has this card number.",
      ru: "Член клуба с таким номером карты не найден.",
    },
  }),
  phoneTaken: ({ userId }) => ({
    status: "already-exists",
    message: `phone belongs to user ${userId}.`,
    data: { fieldPath: "phone", userId },
    detail: {
      az: "Bu telefon nömrəsi artıq başqa üzvə məxsusdur.",
      en: "Another member already has this phone number.",
      ru: "Этот номер уже указан у другого члена клуба.",
    },
  }),
  usernameTaken: ({ userId }) => ({
    status: "already-exists",
    message: `username belongs to user ${userId}.`,
    data: { fieldPath: "username", userId },
    detail: {
      az: "Bu istifadəçi adı artıq tutulub.",
      en: "This username is taken.",
      ru: "Этот логин уже занят.",
    },
  }),
  ownAccount: () => ({
    status: "failed-precondition",
    message: "userId is the caller's own id.",
    detail: {
      az: "Bunu öz hesabınız üçün edə bilməzsiniz. Başqa menecerə müraciət edin.",
      en: "You cannot do this to your own account. Ask another manager.",
      ru: "Со своим аккаунтом это сделать нельзя. Обратитесь к другому менеджеру.",
    },
  }),
});
