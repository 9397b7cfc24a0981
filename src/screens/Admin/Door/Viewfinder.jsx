import { useState } from "react";
import { useIsFocused } from "@react-navigation/native";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { Linking, ScrollView, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import colors, { withOpacity } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Button from "@components/Button";
import StateMessage from "@components/StateMessage";
import useAdapters from "@hooks/useAdapters";
import CheckingIndicator from "./CheckingIndicator";

const CORNERS_PATH =
  "M2 24V14A12 12 0 0 1 14 2H24 M76 2H86A12 12 0 0 1 98 14V24 " +
  "M98 76V86A12 12 0 0 1 86 98H76 M24 98H14A12 12 0 0 1 2 86V76";

const Viewfinder = ({ isChecking, onScan }) => {
  const { t } = useTranslation();
  const { Scanner } = useAdapters();
  const isFocused = useIsFocused();
  const [isDenied, setIsDenied] = useState(false);

  if (isDenied) {
    return (
      <ScrollView contentContainerStyle={styles.denied} showsVerticalScrollIndicator={false}>
        <StateMessage
          icon={CameraOff}
          tone="warning"
          title={t("door.cameraDenied.title")}
          message={t("door.cameraDenied.message")}
          actionLabel={t("door.cameraDenied.openSettings")}
          onAction={() => Linking.openSettings()}
        >
          <Button variant="text" label={t("common.retry")} onPress={() => setIsDenied(false)} />
        </StateMessage>
      </ScrollView>
    );
  }

  return (
    <View style={styles.viewfinder}>
      <Scanner
        isActive={isFocused}
        onScan={onScan}
        onPermissionDenied={() => setIsDenied(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg aria-hidden width="68%" height="60%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.hint}>
          <AppText variant="small" align="center">
            {t("door.hint")}
          </AppText>
        </View>
      </View>
      {isChecking && <CheckingIndicator />}
    </View>
  );
};

export default Viewfinder;

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.black,
  },
  denied: { flexGrow: 1 },
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  hint: {
    position: "absolute",
    bottom: spacing.md,
    maxWidth: "90%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: withOpacity(colors.background, 0.8),
  },
});
