import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "./AppText";
import IconButton from "./IconButton";

/**
 * The compact variant is a pill that collapses to its plus button at 0.
 *
 * @param {{ label: string, variant?: "large" | "compact" }} props `label` names what is counted.
 */
const Stepper = ({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  variant = "large",
  isDisabled = false,
  style,
}) => {
  const { t } = useTranslation();
  const isCompact = variant === "compact";
  const isCollapsed = isCompact && value === 0;
  const isPill = isCompact && !isCollapsed;
  const buttonProps = {
    variant: isPill ? "primary" : "secondary",
    size: isCompact ? sizes.touchTarget : sizes.control,
  };

  return (
    <View style={[styles.stepper, !isCompact && styles.large, isPill && styles.pill, style]}>
      {!isCollapsed && (
        <>
          <IconButton
            {...buttonProps}
            icon={Minus}
            label={t("ui.decrease", { label })}
            isDisabled={isDisabled || value <= min}
            onPress={() => onChange(Math.max(value - step, min))}
          />
          <AppText
            aria-live="polite"
            variant={isCompact ? "bodyStrong" : "display"}
            color={isCompact ? "textInverse" : "text"}
            align="center"
            style={isCompact ? styles.compactValue : styles.largeValue}
          >
            {value}
          </AppText>
        </>
      )}
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={t("ui.increase", { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </View>
  );
};

export default Stepper;

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  large: { gap: spacing.lg },
  pill: { borderRadius: radii.pill, backgroundColor: colors.accent },
  largeValue: { minWidth: 64 },
  compactValue: { minWidth: 16 },
});
