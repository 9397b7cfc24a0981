import { MAX_PHOTO_BYTES } from "@khazri/domain/memberSchemas";
import { defineRefusals } from "../core/refusal.js";

export const accountRefusals = defineRefusals({
  invalidCredentials: () => ({
    status: "unauthenticated",
    message: "loginIdentifier and password match no account.",
    detail: {
      az: "Telefon, istifadəçi adı və ya şifrə yanlışdır.",
      en: "Wrong phone, username or password.",
      ru: "Неверный телефон, логин или пароль.",
    },
  }),
  tooManyAttempts: ({ retryAfterMinutes }) => ({
    status: "resource-exhausted",
    message: `The attempt limit is reached; retry after ${retryAfterMinutes} min.`,
    data: { retryAfterMinutes },
    detail: {
      az: `Həddən çox cəhd edildi. ${retryAfterMinutes} dəqiqə sonra yenidən cəhd edin.`,
      en: `Too many attempts. Try again in ${retryAfterMinutes} min.`,
      ru: `Слишком много попыток. Повторите через ${retryAfterMinutes} мин.`,
    },
  }),
  wrongPassword: () => ({
    status: "failed-precondition",
    message: "The password does not match the caller's passwordHash.",
    detail: {
      az: "Şifrə yanlışdır.",
      en: "That password is not correct.",
      ru: "Неверный пароль.",
    },
  }),
  passwordUnchanged: () => ({
    status: "failed-precondition",
    message: "newPassword equals the current password.",
    detail: {
      az: "Yeni şifrə indikindən fərqli olmalıdır.",
      en: "Choose a password that differs from the current one.",
      ru: "Новый пароль должен отличаться от текущего.",
    },
  }),
  photoFormatUnsupported: () => ({
    status: "invalid-argument",
    message: "photoBase64 does not start with the JPEG or PNG signature.",
    detail: {
      az: "Bu şəkil formatı dəstəklənmir. JPEG və ya PNG şəkil seçin.",
      en: "This image format is not supported. Choose a JPEG or PNG photo.",
      ru: "Этот формат не поддерживается. Выберите фото в JPEG или PNG.",
    },
  }),
  photoTooLarge: ({ byteCount }) => ({
    status: "invalid-argument",
    message: `photoBase64 holds ${byteCount} bytes; the limit is ${MAX_PHOTO_BYTES}.`,
    detail: {
      az: "Şəkil çox böyükdür. Daha kiçik şəkil seçin.",
      en: "This photo is too large. Choose a smaller one.",
      ru: "Фото слишком большое. Выберите поменьше.",
    },
  }),
  rootProtected: () => ({
    status: "failed-precondition",
    message: "The operation does not apply to the root user.",
    detail: {
      az: "root hesabını tətbiqdən dəyişmək və ya silmək olmaz.",
      en: "The root account cannot be changed or deleted in the app.",
      ru: "Аккаунт root нельзя изменить или удалить в приложении.",
    },
  }),
  openBill: ({ reservationId }) => ({
    status: "failed-precondition",
    message: `Reservation ${reservationId} of the caller has status seated.`,
    data: { reservationId },
    detail: {
      az: "Masanızın hesabı hələ açıqdır. Əvvəlcə onu ödəyin.",
      en: "You have an open bill. Settle it before deleting your account.",
      ru: "У вас открыт счёт. Оплатите его перед удалением аккаунта.",
    },
  }),
});
