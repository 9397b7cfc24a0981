import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii, sizes } from "@assets/spacing";
import AppText from "./AppText";

const getInitials = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();

/** A member's photo, or the initials of `name` when there is none or it fails to load. */
const Avatar = ({ name, photoUrl, size = sizes.touchTarget, style }) => {
  const [failedUrl, setFailedUrl] = useState(null);
  const hasPhoto = Boolean(photoUrl) && photoUrl !== failedUrl;

  return (
    <View style={[styles.avatar, { width: size, height: size }, style]}>
      {hasPhoto ? (
        <Image
          accessible
          role="img"
          aria-label={name}
          source={{ uri: photoUrl }}
          onError={() => setFailedUrl(photoUrl)}
          style={styles.photo}
        />
      ) : (
        <AppText
          variant="bodyStrong"
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.33), lineHeight: Math.round(size / 2) }}
        >
          {getInitials(name ?? "")}
        </AppText>
      )}
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  photo: { width: "100%", height: "100%" },
});
