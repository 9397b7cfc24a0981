import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import routeNames from "@navigation/routeNames";
import IconButton from "../IconButton";
import useAnnouncementReadState from "./useAnnouncementReadState";

const AnnouncementsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAnnouncementReadState().unreadAnnouncements.length;

  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t("announcements.unreadButton", { count }) : t("announcements.title")}
      hasDot={count > 0}
      onPress={() => navigation.navigate(routeNames.announcements)}
    />
  );
};

export default AnnouncementsButton;
