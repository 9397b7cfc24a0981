import { useTranslation } from "react-i18next";
import { removeProfilePhoto, setProfilePhoto } from "@api/services/accountService";
import useAdapters from "@hooks/useAdapters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

/** Picks, stores and removes the user's photo; each failure is shown as a toast. */
const usePhotoUpload = () => {
  const { t } = useTranslation();
  const { imagePicker } = useAdapters();
  const setAction = useServerAction(setProfilePhoto);
  const removeAction = useServerAction(removeProfilePhoto);

  const presentFailure = (message) => message && presentToast({ tone: "danger", message });

  const pickPhoto = () =>
    imagePicker.pickPhoto().catch(({ code }) => {
      presentFailure(
        code === "permission" ? t("profile.photoPermission") : t("profile.photoUnavailable"),
      );
      return null;
    });

  return {
    isPending: setAction.isPending || removeAction.isPending,
    choosePhoto: async () => {
      const photoBase64 = await pickPhoto();
      if (photoBase64) {
        presentFailure((await setAction.run({ photoBase64 })).errorMessage);
      }
    },
    removePhoto: async () => presentFailure((await removeAction.run()).errorMessage),
  };
};

export default usePhotoUpload;
