import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a Pressable with the app's pressed and disabled looks. */
const Touchable = ({
  label,
  role = "button",
  isDisabled = false,
  isBusy = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-busy={isBusy}
    disabled={isDisabled || isBusy}
    style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
