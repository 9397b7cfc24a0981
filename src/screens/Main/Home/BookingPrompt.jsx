import { useNavigation } from "@react-navigation/native";
import Martini from "lucide-react-native/icons/martini";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ListRow from "@components/ListRow";
import Surface from "@components/Surface";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";

/** Offers to repeat `lastVisit`, or to book a first table when it is undefined. */
const BookingPrompt = ({ lastVisit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { translateField } = useFormatters();
  const { isOffline } = useConnection();

  const { icon, title, subtitle, params } = lastVisit
    ? {
        icon: Repeat,
        title: t("home.bookAgain"),
        subtitle: [
          translateField(lastVisit.hall, "name"),
          lastVisit.tableLabel,
          t("common.guestCount", { count: lastVisit.guests }),
        ].join(" · "),
        params: { sourceReservationId: lastVisit.id },
      }
    : { icon: Martini, title: t("home.invitationTitle"), subtitle: t("home.invitationMessage") };

  return (
    <Surface
      isList
      label={`${title}, ${subtitle}`}
      isDisabled={isOffline}
      onPress={() => navigation.navigate(routeNames.wizard, params)}
    >
      <ListRow
        icon={icon}
        tone="accent"
        title={title}
        subtitle={subtitle}
        hasChevron
        style={styles.row}
      />
    </Surface>
  );
};

export default BookingPrompt;

const styles = StyleSheet.create({
  row: { minHeight: 74 },
});
