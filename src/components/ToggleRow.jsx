import ListRow from "./ListRow";
import ToggleTrack from "./ToggleTrack";

/** A list row that is a switch over its whole width. */
const ToggleRow = ({ label, hint, icon, value, onChange, isDisabled, style }) => (
  <ListRow
    role="switch"
    label={label}
    accessibilityHint={hint}
    aria-checked={value}
    icon={icon}
    title={label}
    subtitle={hint}
    trailing={<ToggleTrack isOn={value} />}
    hasChevron={false}
    isDisabled={isDisabled}
    onPress={() => onChange(!value)}
    style={style}
  />
);

export default ToggleRow;
