import { defineRefusals } from "./refusal.js";

export const coreRefusals = defineRefusals({
  invalidInput: ({ fieldPath, reason }) => ({
    status: "invalid-argument",
    message: `Field ${fieldPath} is invalid: ${reason}`,
    data: { fieldPath },
    detail: {
      az: "Bəzi məlumatlar düzgün deyil. Yoxlayıb yenidən cəhd edin.",
      en: "Some details are not valid. Check them and try again.",
      ru: "Некоторые данные неверны. Проверьте их и повторите.",
    },
  }),
  signInRequired: () => ({
    status: "unauthenticated",
    message: "The request has no ID token.",
    detail: {
      az: "Davam etmək üçün daxil olun.",
      en: "Sign in to continue.",
      ru: "Войдите, чтобы продолжить.",
    },
  }),
  sessionRevoked: () => ({
    status: "unauthenticated",
    message: "The user is deleted, or the session began before sessionsValidFrom.",
    detail: {
      az: "Sessiyanız bitib. Yenidən daxil olun.",
      en: "Your session has ended. Sign in again.",
      ru: "Сеанс завершён. Войдите снова.",
    },
  }),
  accountDisabled: () => ({
    status: "permission-denied",
    message: "The user is disabled.",
    detail: {
      az: "Bu hesab deaktiv edilib. Kluba zəng edin.",
      en: "This account is disabled. Please call the club.",
      ru: "Аккаунт отключён. Позвоните в клуб.",
    },
  }),
  passwordChangeRequired: () => ({
    status: "permission-denied",
    message: "The user has mustChangePassword set.",
    detail: {
      az: "Əvvəlcə öz şifrənizi təyin edin.",
      en: "Choose your own password first.",
      ru: "Сначала задайте свой пароль.",
    },
  }),
  adminRequired: () => ({
    status: "permission-denied",
    message: "The caller's role is not admin.",
    detail: {
      az: "Bunu yalnız klubun əməkdaşları edə bilər.",
      en: "Only the club's staff can do this.",
      ru: "Это могут сделать только сотрудники клуба.",
    },
  }),
  managerRequired: () => ({
    status: "permission-denied",
    message: "The caller is an admin with isRestricted set.",
    detail: {
      az: "Bunu yalnız menecer edə bilər.",
      en: "Only a manager can do this.",
      ru: "Это может сделать только менеджер.",
    },
  }),
  requestIdReused: ({ clientRequestId }) => ({
    status: "already-exists",
    message: `clientRequestId ${clientRequestId} was already committed with different input.`,
    detail: {
      az: "Bu əməliyyat artıq başqa məlumatlarla icra olunub. Təkrarlamazdan əvvəl nəticəni yoxlayın.",
      en: "This already went through with different details. Check the result before repeating it.",
      ru: "Операция уже выполнена с другими данными. Проверьте результат, прежде чем повторять.",
    },
  }),
  concurrentChange: () => ({
    status: "aborted",
    message: "The documents changed concurrently on every attempt.",
    detail: {
      az: "Eyni anda başqa dəyişiklik edildi. Yenidən cəhd edin.",
      en: "Another change came in at the same moment. Try again.",
      ru: "Одновременно пришло другое изменение. Повторите.",
    },
  }),
});
