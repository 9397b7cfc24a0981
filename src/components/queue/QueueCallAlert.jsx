import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors, { withOpacity } from "@assets/colors";
import spacing from "@assets/spacing";
import useAdapters from "@hooks/useAdapters";
import Button from "../Button";
import WindLines from "../WindLines";
import CallCountdown from "./CallCountdown";
import CallMessage from "./CallMessage";

const HAPTIC_INTERVAL_MS = 1800;

/** Fills the screen and repeats a haptic signal for as long as it is mounted. */
const QueueCallAlert = ({ queueEntry, onAcknowledge }) => {
  const { t } = useTranslation();
  const { haptics, keepAwake } = useAdapters();
  const insets = useSafeAreaInsets();

  useEffect(() => keepAwake.activate(), [keepAwake]);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t("queue.called.title"));
  }, [t]);

  useEffect(() => {
    haptics.trigger("warning");
    const intervalId = setInterval(() => haptics.trigger("warning"), HAPTIC_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [haptics]);

  useEffect(() => {
    if (Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onAcknowledge();
      return true;
    });
    return () => subscription.remove();
  }, [onAcknowledge]);

  return (
    <View
      onAccessibilityEscape={onAcknowledge}
      style={[
        StyleSheet.absoluteFill,
        styles.alert,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      <StatusBar barStyle="dark-content" />
      <WindLines color="textInverse" opacity={0.1} />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + spacing.lg }]}
      >
        <CallCountdown queueEntry={queueEntry} haloColor={withOpacity(colors.white, 0.28)} />
        <CallMessage queueEntry={queueEntry} color="textInverse" />
      </ScrollView>
      <Button
        label={t("queue.called.acknowledge")}
        variant="secondary"
        onPress={onAcknowledge}
        style={styles.button}
      />
    </View>
  );
};

export default QueueCallAlert;

const styles = StyleSheet.create({
  alert: { overflow: "hidden", backgroundColor: colors.success },
  content: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: spacing.lg,
    padding: spacing.gutter,
  },
  button: { marginHorizontal: spacing.gutter, backgroundColor: colors.background },
});
