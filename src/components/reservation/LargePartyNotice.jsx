import { useTranslation } from "react-i18next";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";
import Notice from "../Notice";

/** For a guest who has reached the largest party that the app can seat. */
const LargePartyNotice = () => {
  const { t } = useTranslation();
  const phone = useResource("venue").data?.phone;

  if (!phone) {
    return null;
  }
  return (
    <Notice
      message={t("reservation.party.large")}
      actionLabel={t("common.callClub")}
      onAction={() => callPhone(phone)}
    />
  );
};

export default LargePartyNotice;
