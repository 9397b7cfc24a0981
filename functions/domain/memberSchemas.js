import * as v from "valibot";
import { createRequiredTextSchema, nameSchema, phoneSchema } from "./fieldSchemas.js";
import { ROOT_USERNAME } from "./roles.js";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_LOGIN_LENGTH = 64;

/** The size of the decoded photo. As base64 it stays well under Firestore's 1 MiB per document. */
export const MAX_PHOTO_BYTES = 200 * 1024;

/** Azerbaijani keyboards capitalise "i" as "İ", and a lower-case "I" is "ı". */
export const normalizeUsername = (text) => text.replace(/[İı]/g, "i").toLowerCase();

/** A password that is being checked, as opposed to chosen. */
export const passwordSchema = v.pipe(
  v.string("required"),
  v.nonEmpty("required"),
  v.maxLength(MAX_PASSWORD_LENGTH, "tooLong"),
);

export const newPasswordSchema = v.pipe(
  passwordSchema,
  v.minLength(MIN_PASSWORD_LENGTH, "passwordTooShort"),
);

export const loginSchema = v.object({
  loginIdentifier: createRequiredTextSchema(MAX_LOGIN_LENGTH),
  password: passwordSchema,
});

/** Outputs lower case, or null for a blank. It starts with a letter, so it is never a phone. */
export const usernameSchema = v.pipe(
  v.nullish(v.string("invalidUsername"), ""),
  v.trim(),
  v.transform(normalizeUsername),
  v.regex(/^([a-z][a-z0-9._]{2,29})?$/, "invalidUsername"),
  v.notValue(ROOT_USERNAME, "usernameReserved"),
  v.transform((username) => username || null),
);

export const memberSchema = v.object({
  displayName: nameSchema,
  phone: phoneSchema,
  username: usernameSchema,
});

/** Accepts 16 digits with any spaces and hyphens; outputs the digits. */
export const cardNumberSchema = v.pipe(
  createRequiredTextSchema(40),
  v.transform((text) => text.replace(/[\s-]/g, "")),
  v.regex(/^\d{16}$/, "invalidCardNumber"),
);
