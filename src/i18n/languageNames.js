/** Each language in its own words, so that it can be found from any other. */
const LANGUAGE_NAMES = { az: "Azərbaycanca", en: "English", ru: "Русский" };

export default LANGUAGE_NAMES;
