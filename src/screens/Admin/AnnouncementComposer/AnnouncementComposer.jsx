import { useTranslation } from "react-i18next";
import ManagerGate from "@components/admin/ManagerGate";
import AnnouncementEditor from "./AnnouncementEditor";

const AnnouncementComposer = () => {
  const { t } = useTranslation();
  return <ManagerGate title={t("club.announcement")}>{() => <AnnouncementEditor />}</ManagerGate>;
};

export default AnnouncementComposer;
