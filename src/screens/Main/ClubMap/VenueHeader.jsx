import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import spacing, { sizes } from "@assets/spacing";
import typography from "@assets/typography";
import AdminBadge from "@components/AdminBadge";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Icon from "@components/Icon";
import IconButton from "@components/IconButton";
import Touchable from "@components/Touchable";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { selectIsAdmin } from "@redux/selectors";
import { openExternalUrl } from "@utils/externalLinks";
import { buildDirectionsUrl } from "@utils/mapLinks";

/** In points at the default text size; below it, Directions is an icon. */
const MIN_WIDTH_FOR_BUTTON_LABEL = 360;
const ADDRESS_OVERLAP = sizes.touchTarget - typography.small.lineHeight;

const removeCity = (address) => address.replace(/,[^,]*$/, "");

const DirectionsButton = ({ venue }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = {
    icon: Navigation,
    label: t("floor.directions"),
    onPress: () => openExternalUrl(buildDirectionsUrl(venue)),
  };

  return width / fontScale < MIN_WIDTH_FOR_BUTTON_LABEL ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button variant="secondary" size="small" {...buttonProps} />
  );
};

const VenueHeader = ({ settings }) => {
  const { t } = useTranslation();
  const { formatOpeningHours, translateField } = useFormatters();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const { data: venue } = useResource("venue");

  const street = venue && removeCity(translateField(venue, "address"));
  const hours = settings ? formatOpeningHours(settings) : "";

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title">
            {t("floor.mapTitle")}
          </AppText>
          {isAdmin && <AdminBadge />}
        </View>
        {venue && (
          <Touchable
            role="link"
            label={`${street}, ${hours}`}
            onPress={() => navigation.navigate(routeNames.venue)}
            style={styles.address}
          >
            {/* Two texts, so that a narrow screen wraps between them and not inside the hours. */}
            <AppText variant="small" color="accent">
              {street}
            </AppText>
            {settings && (
              <View style={styles.hours}>
                <Icon icon={Clock} size={12} color="textMuted" />
                <AppText variant="small" color="textMuted">
                  {hours}
                </AppText>
              </View>
            )}
          </Touchable>
        )}
      </View>
      {venue && <DirectionsButton venue={venue} />}
    </View>
  );
};

export default VenueHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  // The line of text is shorter than a touch target, so the target extends over the title.
  address: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginTop: -ADDRESS_OVERLAP,
    paddingTop: ADDRESS_OVERLAP,
  },
  hours: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
