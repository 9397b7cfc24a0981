import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListRow from "@components/ListRow";
import SectionHeader from "@components/SectionHeader";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";

const ClubLinks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { translateField } = useFormatters();
  const { data: venue } = useResource("venue");

  if (!venue) {
    return null;
  }
  return (
    <View>
      <SectionHeader variant="overline" title={t("profile.club")} />
      <Surface isList>
        <ListRow
          icon={MapPin}
          title={t("profile.venue")}
          subtitle={translateField(venue, "address")}
          onPress={() => navigation.navigate(routeNames.venue)}
        />
      </Surface>
    </View>
  );
};

export default ClubLinks;
