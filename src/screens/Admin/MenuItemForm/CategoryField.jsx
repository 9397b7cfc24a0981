import Plus from "lucide-react-native/icons/plus";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import Chip from "@components/Chip";
import groupByCategory from "@components/menu/groupByCategory";
import SectionHeader from "@components/SectionHeader";
import useFormatters from "@hooks/useFormatters";
import TranslatedFields from "./TranslatedFields";

/** Choosing a category also presets the icon of its first item. */
const CategoryField = ({ form, menuItems }) => {
  const { t } = useTranslation();
  const { translateField } = useFormatters();
  const { field } = useController({ control: form.control, name: "category" });
  const isNew = field.value === null;

  const selectCategory = ({ name, items }) => {
    field.onChange(name);
    form.setValue("icon", items[0].icon, { shouldDirty: true });
  };

  return (
    <View>
      <SectionHeader variant="overline" title={t("club.category")} />
      <View style={styles.content}>
        <View style={styles.chips}>
          {groupByCategory(menuItems).map(({ name, items }) => (
            <Chip
              key={name}
              label={translateField(items[0], "category")}
              isSelected={name === field.value}
              onPress={() => selectCategory({ name, items })}
            />
          ))}
          <Chip
            icon={Plus}
            label={t("club.newCategory")}
            isSelected={isNew}
            onPress={() => field.onChange(null)}
          />
        </View>
        {isNew && <TranslatedFields form={form} fieldName="category" label={t("club.category")} />}
      </View>
    </View>
  );
};

export default CategoryField;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
