import { createContext, useContext } from "react";

/** Carries the result of useWizardState to the steps. */
export const WizardContext = createContext(null);

export const useWizard = () => useContext(WizardContext);
