import Megaphone from "lucide-react-native/icons/megaphone";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii } from "@assets/spacing";
import AnnouncementArtwork from "@components/announcement/AnnouncementArtwork";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Surface from "@components/Surface";
import Tag from "@components/Tag";
import useFormatters from "@hooks/useFormatters";

const THUMBNAIL_SIZE = 72;

const AnnouncementRow = ({ announcement, gradient, isUnread, onOpen }) => {
  const { t } = useTranslation();
  const { formatDateTime, translateField } = useFormatters();

  return (
    <Surface onPress={() => onOpen(announcement.id)} style={styles.row}>
      <View style={styles.thumbnail}>
        <AnnouncementArtwork imageUrl={announcement.imageUrl} colors={gradient}>
          <Icon icon={Megaphone} size={24} color="white" />
        </AnnouncementArtwork>
      </View>
      <View style={styles.texts}>
        <View style={styles.eyebrow}>
          <AppText variant="overline" color={isUnread ? "accent" : "textMuted"}>
            {formatDateTime(announcement.sentAt)}
          </AppText>
          {isUnread && <Tag tone="accent" label={t("announcements.unread")} />}
        </View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {translateField(announcement, "title")}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={2}>
          {translateField(announcement, "body")}
        </AppText>
      </View>
    </Surface>
  );
};

export default memo(AnnouncementRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md, marginBottom: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    overflow: "hidden",
    borderRadius: radii.chip,
  },
  texts: { flex: 1, gap: 2 },
  eyebrow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
