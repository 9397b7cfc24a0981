import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import AdminBadge from "@components/AdminBadge";
import AnnouncementsButton from "@components/announcement/AnnouncementsButton";
import OfflineTag from "@components/OfflineTag";
import TabHeader from "@components/TabHeader";
import useNow from "@hooks/useNow";
import { selectIsAdmin, selectIsOffline, selectProfile } from "@redux/selectors";
import { getFirstName } from "@utils/personName";
import getDayPeriod from "./getDayPeriod";

const HomeHeader = () => {
  const { t } = useTranslation();
  const now = useNow();
  const profile = useSelector(selectProfile);
  const isAdmin = useSelector(selectIsAdmin);
  const isOffline = useSelector(selectIsOffline);

  return (
    <TabHeader
      eyebrow={t(`home.greetings.${getDayPeriod(now)}`)}
      title={profile ? getFirstName(profile.displayName) : t("home.welcome")}
      right={
        <>
          <OfflineTag />
          {/* A narrow phone has room for one tag beside the name. */}
          {isAdmin && !isOffline && <AdminBadge />}
          <AnnouncementsButton />
        </>
      }
    />
  );
};

export default HomeHeader;
