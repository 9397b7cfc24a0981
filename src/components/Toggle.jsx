import { StyleSheet } from "react-native";
import { sizes } from "@assets/spacing";
import ToggleTrack from "./ToggleTrack";
import Touchable from "./Touchable";

const Toggle = ({ label, value, onChange, isDisabled }) => (
  <Touchable
    role="switch"
    label={label}
    aria-checked={value}
    isDisabled={isDisabled}
    onPress={() => onChange(!value)}
    style={styles.target}
  >
    <ToggleTrack isOn={value} />
  </Touchable>
);

export default Toggle;

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
