import { defineRefusals } from "../core/refusal.js";

export const clubRefusals = defineRefusals({
  invalidOpeningHours: ({ openHour, closeHour }) => ({
    status: "invalid-argument",
    message: `openHour ${openHour} to closeHour ${closeHour} spans the 12:00 rollover.`,
    detail: {
      az: "Yeni gün 12:00-da başlayır, ona görə klub ən geci 12:00-da bağlanmalıdır.",
      en: "A new day starts at 12:00, so the club must close by 12:00.",
      ru: "Новый день начинается в 12:00, поэтому клуб должен закрываться не позже 12:00.",
    },
  }),
  menuItemNotFound: ({ menuItemId }) => ({
    status: "not-found",
    message: `Menu item ${menuItemId} does not exist.`,
    detail: {
      az: "Bu məhsul menyuda yoxdur.",
      en: "This item is not on the menu.",
      ru: "Этой позиции нет в меню.",
    },
  }),
});
