export const ENTRY_CODE_LENGTH = 6;
export const BARCODE_LENGTH = 12;

/** Omits characters that are misread as one another: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V. */
export const ENTRY_CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479";

/** Accepts a code as people type it: in any letter case, with spaces or hyphens. */
export const normalizeTypedCode = (text) => text.replace(/[\s-]/g, "").toUpperCase();
