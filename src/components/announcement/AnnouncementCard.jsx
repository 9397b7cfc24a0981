import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import Touchable from "../Touchable";
import AnnouncementArtwork from "./AnnouncementArtwork";

export const ANNOUNCEMENT_CARD_HEIGHT = 112;

/** An announcement as a banner. Without `onPress` it is not a control. */
const AnnouncementCard = ({ announcement, isUnread = false, onPress, style }) => {
  const { t } = useTranslation();
  const { formatDateTime, translateField } = useFormatters();
  const Container = onPress ? Touchable : View;
  const sentAtText = formatDateTime(announcement.sentAt);

  return (
    <Container {...(onPress && { onPress })} style={[styles.card, style]}>
      <AnnouncementArtwork imageUrl={announcement.imageUrl} />
      {Boolean(announcement.imageUrl) && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      <View style={styles.eyebrow}>
        {isUnread && <View style={styles.dot} />}
        <AppText variant="overline" color="white">
          {isUnread ? `${t("announcements.unread")} · ${sentAtText}` : sentAtText}
        </AppText>
      </View>
      <AppText variant="heading" color="white" numberOfLines={2}>
        {translateField(announcement, "title")}
      </AppText>
      <AppText variant="small" color="white" numberOfLines={2}>
        {translateField(announcement, "body")}
      </AppText>
    </Container>
  );
};

export default AnnouncementCard;

const styles = StyleSheet.create({
  card: {
    minHeight: ANNOUNCEMENT_CARD_HEIGHT,
    gap: spacing.xs,
    padding: spacing.lg,
    overflow: "hidden",
    borderRadius: radii.card,
  },
  // Keeps white text at a contrast of 4.5 over a white image.
  scrim: { backgroundColor: withOpacity(colors.black, 0.56) },
  eyebrow: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});
