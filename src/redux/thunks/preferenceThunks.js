import { savePreferences } from "@api/services/accountService";
import { selectUserId } from "../selectors";
import { languageChosen } from "../slices/deviceSlice";
import { preferencesChanged } from "../slices/resourcesSlice";

/** Applies any of `language`, `notificationsEnabled` and `announcementsReadAt` at once. */
export const updatePreferences = (preferences) => (dispatch, getState) => {
  dispatch(preferencesChanged(preferences));
  // If the write is refused, the profile listener restores the stored values.
  savePreferences(selectUserId(getState()), preferences).catch(() => {});
};

export const chooseLanguage = (language) => (dispatch, getState) => {
  dispatch(languageChosen(language));
  if (selectUserId(getState())) {
    dispatch(updatePreferences({ language }));
  }
};
