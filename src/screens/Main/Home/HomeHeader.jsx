import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import AdminBadge from "@components/AdminBadge";
import AnnouncementsButton from "@components/announcement/AnnouncementsButton";
import OfflineTag from "@components/OfflineTag";
import TabHeader from "@components/TabHeader";
import useNow from "@hooks/useNow";
import { selectIsAdmin, selectProfile } from "@redux/selectors";
import { getFirstName } from "@utils/personName";
import getDayPeriod from "./getDayPeriod";

const HomeHeader = () => {
  const { t } = useTranslation();
  const now = useNow();
  const profile = useSelector(selectProfile);
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <TabHeader
      eyebrow={t(`home.greetings.${getDayPeriod(now)}`)}
      eyebrowTag={<OfflineTag />}
      title={profile ? getFirstName(profile.displayName) : t("home.welcome")}
      right={
        <>
          {isAdmin && <AdminBadge />}
          <AnnouncementsButton />
        </>
      }
    />
  );
};

export default HomeHeader;
