import { formatClockTime } from "@khazri/domain/businessDate";
import { defineRefusals } from "../core/refusal.js";

export const queueRefusals = defineRefusals({
  queueNotOpenYet: ({ opensAt }) => ({
    status: "failed-precondition",
    message: `The queue opens at ${new Date(opensAt).toISOString()}.`,
    detail: {
      az: `Növbə hələ açılmayıb. Açılış vaxtı: ${formatClockTime(opensAt)}.`,
      en: `The queue opens at ${formatClockTime(opensAt)}.`,
      ru: `Очередь откроется в ${formatClockTime(opensAt)}.`,
    },
  }),
  queueClosed: ({ queueStatus }) => ({
    status: "failed-precondition",
    message: `The queue status is ${queueStatus}.`,
    detail: {
      az: "Bu gecə üçün növbə bağlıdır.",
      en: "The queue is closed for tonight.",
      ru: "На сегодня очередь закрыта.",
    },
  }),
  queueFull: ({ maxQueueLength }) => ({
    status: "resource-exhausted",
    message: `waitingEntryIds has reached the limit of ${maxQueueLength}.`,
    detail: {
      az: "Növbə doludur. Bir az sonra yenidən cəhd edin.",
      en: "The queue is full. Try again a little later.",
      ru: "Очередь заполнена. Попробуйте чуть позже.",
    },
  }),
  queueJoinLimitReached: ({ maxJoinCount }) => ({
    status: "resource-exhausted",
    message: `The user has joined the queue ${maxJoinCount} times on this business date.`,
    detail: {
      az: "Bu gecə növbəyə həddən çox qoşulmusunuz. Girişdəki əməkdaşa yaxınlaşın.",
      en: "You have joined the queue too many times tonight. Please ask the host at the door.",
      ru: "Сегодня вы слишком часто вставали в очередь. Обратитесь к хостес у входа.",
    },
  }),
  queuePartyTooLarge: ({ guestCount, maxGuestCount }) => ({
    status: "failed-precondition",
    message: `guestCount ${guestCount} exceeds the limit of ${maxGuestCount}.`,
    data: { maxGuestCount },
    detail: {
      az: `Növbəyə ən çox ${maxGuestCount} nəfərlik qrup yazıla bilər.`,
      en: `The queue takes parties of up to ${maxGuestCount}.`,
      ru: `В очередь можно записать компанию до ${maxGuestCount} чел.`,
    },
  }),
  queueEntryNotFound: ({ queueEntryId }) => ({
    status: "not-found",
    message: `Queue entry ${queueEntryId} does not exist.`,
    detail: {
      az: "Bu qonaq növbədə yoxdur.",
      en: "This guest is not in the queue.",
      ru: "Этого гостя нет в очереди.",
    },
  }),
  queueEntryLeft: ({ id, state, businessDate }) => ({
    status: "failed-precondition",
    message: `Queue entry ${id} (state ${state}, businessDate ${businessDate}) is out of the queue.`,
    detail: {
      az: "Bu qonaq artıq növbədə deyil.",
      en: "This guest is no longer in the queue.",
      ru: "Этого гостя больше нет в очереди.",
    },
  }),
  queueEntryAdmitted: ({ id }) => ({
    status: "failed-precondition",
    message: `Queue entry ${id} has state admitted.`,
    detail: {
      az: "Bu qonaq artıq içəri buraxılıb.",
      en: "This guest has already been let in.",
      ru: "Этого гостя уже пропустили.",
    },
  }),
});
