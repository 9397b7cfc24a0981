const MAX_TERM_LENGTH = 20;
const LAST_DIGIT_COUNT = 4;
const OPERATOR_CODE_LENGTH = 2;
const COUNTRY_CODE = "994";

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~‘’“”«»–—]+/;
const TYPED_NUMBER = /^[\s()+-]*\d[\d\s()+-]*$/;
/** "00994…" and "994 0…" in front of a phone's digits; a card number is too long to match. */
const COUNTRY_CODE_SPELLINGS = /^(00)?9940?(?=\d{1,9}$)/;

/** Folds letter case and diacritics, so that "İ", "I", "ı" and "i" are equal, as are "ё" and "е". */
export const normalizeSearchText = (text) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(/ı/g, "i")
    .replace(/ə/g, "e")
    .trim();

/** A phone or card number is one word, whatever separates its digits. */
const splitWords = (text) =>
  TYPED_NUMBER.test(text)
    ? [text.replace(/\D/g, "").replace(COUNTRY_CODE_SPELLINGS, COUNTRY_CODE)]
    : normalizeSearchText(text).split(WORD_SEPARATORS).filter(Boolean);

/** The spelling used in passports and on English keyboards: Məmmədov is Mammadov. */
const spellInEnglish = (text) =>
  text.replace(/ə/gi, "a").replace(/ş/gi, "sh").replace(/ç/gi, "ch").replace(/x/gi, "kh");

const listPhoneSpellings = (phone) => {
  const digits = phone.slice(1);
  const spellings = [digits, digits.slice(-LAST_DIGIT_COUNT)];
  if (!digits.startsWith(COUNTRY_CODE)) {
    return spellings;
  }
  const nationalNumber = digits.slice(COUNTRY_CODE.length);
  const subscriberNumber = nationalNumber.slice(OPERATOR_CODE_LENGTH);
  return [...spellings, `0${nationalNumber}`, nationalNumber, subscriberNumber];
};

const listSearchWords = (text) =>
  /^\+\d+$/.test(text)
    ? listPhoneSpellings(text)
    : [...splitWords(text), ...splitWords(spellInEnglish(text))];

/** Cuts between code points: Firestore rejects half of an emoji. */
const truncateWord = (word, length) => [...word].slice(0, length).join("");

const listPrefixes = (word) =>
  [...truncateWord(word, MAX_TERM_LENGTH)].map((_, index) => truncateWord(word, index + 1));

/** Returns the `searchTokens` of a `users` document. */
export const createSearchTokens = ({ displayName, username, phone }, cardNumbers = []) => {
  const words = [displayName, username, phone].filter(Boolean).flatMap(listSearchWords);
  const cardTokens = cardNumbers.flatMap((number) => [number, number.slice(-LAST_DIGIT_COUNT)]);
  return [...new Set([...words.flatMap(listPrefixes), ...cardTokens])];
};

/** Returns the terms of `query`, longest first. A user matches if every term is a search token. */
export const createSearchTerms = (query) =>
  splitWords(query)
    .map((word) => truncateWord(word, MAX_TERM_LENGTH))
    .sort((first, second) => second.length - first.length);

/**
 * Returns `(items, query) => items` that keeps the items whose texts hold every term of `query`.
 * An item's words are cached by its identity, so that a keystroke only compares them.
 *
 * @param {(item: object) => (string | null)[]} listTexts The texts may include E.164 phones.
 */
export const createSearchFilter = (listTexts) => {
  const wordsByItem = new WeakMap();
  const getWords = (item) => {
    if (!wordsByItem.has(item)) {
      wordsByItem.set(item, listTexts(item).filter(Boolean).flatMap(listSearchWords));
    }
    return wordsByItem.get(item);
  };
  return (items, query) => {
    const terms = createSearchTerms(query);
    return items.filter((item) =>
      terms.every((term) => getWords(item).some((word) => word.includes(term))),
    );
  };
};
