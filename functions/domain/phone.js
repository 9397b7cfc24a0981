import { parsePhoneNumberFromString } from "libphonenumber-js/min";

const DEFAULT_REGION = "AZ";

/** Returns `text` as E.164, or null if it is not a valid phone number. */
export const normalizePhone = (text) => {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
};

export const formatPhone = (phone) =>
  parsePhoneNumberFromString(phone, DEFAULT_REGION)?.formatInternational() ?? phone;
