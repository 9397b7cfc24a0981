import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import AppText from "../AppText";
import Wordmark from "../Wordmark";
import AnnouncementArtwork from "./AnnouncementArtwork";

/** An announcement in full: its image, date, title and text. */
const AnnouncementBody = ({ announcement, style }) => {
  const { formatDateTime, translateField } = useFormatters();

  return (
    <View style={[styles.body, style]}>
      <View style={styles.cover}>
        <AnnouncementArtwork imageUrl={announcement.imageUrl}>
          <Wordmark size={32} color="white" />
        </AnnouncementArtwork>
      </View>
      <AppText variant="overline" color="accent">
        {formatDateTime(announcement.sentAt)}
      </AppText>
      <AppText role="heading" variant="title">
        {translateField(announcement, "title")}
      </AppText>
      <AppText selectable style={styles.text}>
        {translateField(announcement, "body")}
      </AppText>
    </View>
  );
};

export default AnnouncementBody;

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  cover: {
    aspectRatio: 4 / 3,
    marginBottom: spacing.lg,
    overflow: "hidden",
    borderRadius: radii.memberCard,
  },
  text: { fontSize: 16, lineHeight: 25 },
});
