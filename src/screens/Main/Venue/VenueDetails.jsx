import { formatPhone } from "@khazri/domain/phone";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";

const VenueDetails = ({ venue }) => {
  const { t } = useTranslation();
  const { formatOpeningHours, translateField } = useFormatters();
  const { data: settings } = useResource("reservationSettings");

  return (
    <Surface isList>
      <ListRow
        icon={MapPin}
        tone="accent"
        title={translateField(venue, "address")}
        subtitle={translateField(venue, "name")}
      />
      {settings && (
        <>
          <Divider />
          <ListRow
            icon={Clock}
            title={formatOpeningHours(settings)}
            subtitle={t("floor.openingHours")}
          />
        </>
      )}
      <Divider />
      <ListRow
        icon={Phone}
        title={formatPhone(venue.phone)}
        subtitle={t("common.callClub")}
        label={t("common.callClub")}
        onPress={() => callPhone(venue.phone)}
      />
    </Surface>
  );
};

export default VenueDetails;
