import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is one of several exclusive options. */
const RadioRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    hasChevron={false}
    trailing={
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? "accent" : "textMuted"}
      />
    }
    {...rowProps}
  />
);

export default RadioRow;
