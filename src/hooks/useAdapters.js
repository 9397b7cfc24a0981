import { useContext } from "react";
import AdaptersContext from "@context/AdaptersContext";

/** @returns {import("@context/AdaptersContext").Adapters} */
const useAdapters = () => useContext(AdaptersContext);

export default useAdapters;
