import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MENU_ICONS } from "@khazri/domain/clubSchemas";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import MenuItemTile from "@components/menu/MenuItemTile";
import SectionHeader from "@components/SectionHeader";
import Touchable from "@components/Touchable";

const IconField = ({ form }) => {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: "icon" });

  return (
    <View>
      <SectionHeader variant="overline" title={t("club.icon")} />
      <View role="radiogroup" style={styles.options}>
        {MENU_ICONS.map((iconName) => (
          <Touchable
            key={iconName}
            role="radio"
            label={t(`club.icons.${iconName}`)}
            aria-checked={iconName === field.value}
            onPress={() => field.onChange(iconName)}
            style={styles.option}
          >
            <View style={[styles.ring, iconName === field.value && styles.selected]}>
              <MenuItemTile iconName={iconName} size={sizes.touchTarget} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export default IconField;

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  option: { width: "20%", alignItems: "center" },
  ring: {
    padding: 2,
    borderRadius: radii.chip + 4,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
