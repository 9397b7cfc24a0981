import { StyleSheet, View } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Surface from "@components/Surface";
import WindLines from "@components/WindLines";
import PhotoButton from "./PhotoButton";

const ProfileCard = ({ profile }) => (
  <Surface style={styles.card}>
    <WindLines color="accent" opacity={0.14} />
    <PhotoButton displayName={profile.displayName} />
    <View style={styles.texts}>
      <AppText variant="section">{profile.displayName}</AppText>
      {Boolean(profile.phone) && <AppText color="textMuted">{formatPhone(profile.phone)}</AppText>}
      {Boolean(profile.username) && (
        <AppText variant="small" color="textMuted">{`@${profile.username}`}</AppText>
      )}
    </View>
  </Surface>
);

export default ProfileCard;

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg, overflow: "hidden" },
  texts: { flex: 1, gap: 2 },
});
