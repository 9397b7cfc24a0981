import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { gradients } from "@assets/colors";
import useAdapters from "@hooks/useAdapters";
import WindLines from "../WindLines";

/**
 * Fills its parent with the image at `imageUrl`. The brand's gradient and `children` lie beneath
 * it, and show while it loads, if it fails, or if there is none.
 */
const AnnouncementArtwork = ({ imageUrl, colors = gradients.banner, children }) => {
  const { Gradient } = useAdapters();
  const [failedUrl, setFailedUrl] = useState(null);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.artwork]}>
      <Gradient colors={colors} style={StyleSheet.absoluteFill} />
      <WindLines />
      {children}
      {Boolean(imageUrl) && imageUrl !== failedUrl && (
        <Image
          testID="announcement-image"
          source={{ uri: imageUrl }}
          resizeMode="cover"
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

export default AnnouncementArtwork;

const styles = StyleSheet.create({
  artwork: { alignItems: "center", justifyContent: "center" },
});
