import useCenteredItem from "@hooks/useCenteredItem";
import useFormatters from "@hooks/useFormatters";
import Chip from "../Chip";
import ChipRow from "../ChipRow";

/** The categories of groupByCategory, each with the count of its ordered items. */
const CategoryChips = ({ categories, quantities, selectedName, onSelect }) => {
  const { translateField } = useFormatters();
  const [rowProps, createLayoutHandler] = useCenteredItem(selectedName);

  const formatCategory = (items) => {
    const label = translateField(items[0], "category");
    const itemCount = items.reduce((sum, { id }) => sum + (quantities[id] ?? 0), 0);
    return itemCount > 0 ? `${label} · ${itemCount}` : label;
  };

  return (
    <ChipRow {...rowProps}>
      {categories.map(({ name, items }) => (
        <Chip
          key={name}
          label={formatCategory(items)}
          isSelected={name === selectedName}
          onLayout={createLayoutHandler(name)}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
};

export default CategoryChips;
