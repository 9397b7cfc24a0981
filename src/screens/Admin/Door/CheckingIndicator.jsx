import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";

/** Covers its parent. */
const CheckingIndicator = () => {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.indicator]}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText aria-live="polite" variant="heading">
        {t("door.checking")}
      </AppText>
    </View>
  );
};

export default CheckingIndicator;

const styles = StyleSheet.create({
  indicator: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    backgroundColor: withOpacity(colors.background, 0.88),
  },
});
