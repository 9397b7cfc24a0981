import { useTranslation } from "react-i18next";
import { getFormatters } from "@i18n/formatters";

/** Returns the formatters of the app's language; the object is stable while that is. */
const useFormatters = () => getFormatters(useTranslation().i18n.language);

export default useFormatters;
