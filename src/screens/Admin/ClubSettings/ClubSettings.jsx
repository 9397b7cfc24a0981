import { useTranslation } from "react-i18next";
import FormSkeleton from "@components/admin/FormSkeleton";
import ManagerGate from "@components/admin/ManagerGate";
import useResource from "@hooks/useResource";
import SettingsEditor from "./SettingsEditor";

const ClubSettings = () => {
  const { t } = useTranslation();
  const settingsResource = useResource("reservationSettings");

  return (
    <ManagerGate
      title={t("club.settings")}
      resources={[settingsResource]}
      skeleton={<FormSkeleton fieldCount={6} />}
    >
      {(settings) => <SettingsEditor settings={settings} />}
    </ManagerGate>
  );
};

export default ClubSettings;
