import { useTranslation } from "react-i18next";
import { setMenuItemAvailability } from "@api/services/clubService";
import Toggle from "@components/Toggle";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const AvailabilityToggle = ({ menuItem }) => {
  const { t } = useTranslation();
  const { translateField } = useFormatters();
  const { isOffline } = useConnection();
  const action = useServerAction(setMenuItemAvailability);

  const setAvailability = async (available) => {
    const { errorMessage } = await action.run({ menuItemId: menuItem.id, available });
    if (errorMessage) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
  };

  return (
    <Toggle
      label={t("club.itemAvailable", { name: translateField(menuItem, "name") })}
      value={menuItem.available}
      isDisabled={isOffline || action.isPending}
      onChange={setAvailability}
    />
  );
};

export default AvailabilityToggle;
