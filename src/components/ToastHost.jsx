import { useEffect, useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import colors, { getToneToken, withOpacity } from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import { repeatLatestToast } from "@utils/toast";
import AppText from "./AppText";
import Icon from "./Icon";
import { getToneIcon } from "./toneIcons";

const VISIBILITY_MS = 4000;

const ToastCard = ({ title, message, tone = "neutral", isVisible, onPress, onDismiss }) => {
  const handlePress = () => {
    onDismiss();
    onPress?.();
  };

  return (
    <View aria-hidden={!isVisible} style={styles.frame}>
      <Pressable role="alert" onPress={handlePress} style={styles.card}>
        <Icon icon={getToneIcon(tone)} color={getToneToken(tone)} />
        <View style={styles.texts}>
          {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText numberOfLines={4}>{message}</AppText>
        </View>
      </Pressable>
    </View>
  );
};

const toastConfig = {
  message: ({ props, isVisible, hide }) => (
    <ToastCard {...props} isVisible={isVisible} onDismiss={hide} />
  ),
};

/** Draws what presentToast sends. The host that mounted last receives it. */
const ToastHost = () => {
  const { top } = useSafeAreaInsets();
  const isShowingRef = useRef(false);

  // A sheet often closes together with its toast; the host beneath it then takes the toast over.
  useEffect(
    () => () => {
      if (isShowingRef.current) {
        repeatLatestToast();
      }
    },
    [],
  );

  return (
    <Toast
      config={toastConfig}
      type="message"
      topOffset={top + spacing.xs}
      visibilityTime={VISIBILITY_MS}
      onShow={() => {
        isShowingRef.current = true;
      }}
      onHide={() => {
        isShowingRef.current = false;
      }}
    />
  );
};

export default ToastHost;

const styles = StyleSheet.create({
  frame: { width: "100%", paddingHorizontal: spacing.md },
  card: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${withOpacity(colors.black, 0.5)}`,
  },
  texts: { flex: 1 },
});
