import { useState } from "react";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import typography, { fonts, maxFontScales } from "@assets/typography";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Notice from "./Notice";

/** Props that are not named here, `ref` among them, go to the TextInput. */
const TextField = ({
  label,
  icon,
  error,
  hint,
  suffix,
  trailing,
  isSecure = false,
  isDisabled = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText aria-hidden variant="small" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          readOnly={isDisabled}
          multiline={multiline}
          secureTextEntry={isSecure && !isRevealed}
          {...(isSecure && { autoCapitalize: "none", autoCorrect: false })}
          // The keyboard stays open while the focus moves to the next field.
          submitBehavior={inputProps.enterKeyHint === "next" ? "submit" : undefined}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxFontScales.text}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.glow}
          cursorColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, icon && styles.inputAfterIcon, multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText color="textMuted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
        {isSecure && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t("ui.hidePassword") : t("ui.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {Boolean(error) && <Notice tone="danger" message={error} />}
      {Boolean(hint) && !error && (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.5 },
  icon: { marginLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  inputAfterIcon: { paddingLeft: spacing.md },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: "top",
  },
  suffix: { marginRight: spacing.md },
});
