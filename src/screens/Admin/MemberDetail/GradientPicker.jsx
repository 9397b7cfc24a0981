import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CARD_GRADIENT_NAMES, CARD_GRADIENTS } from "@khazri/domain/cards";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import { CARD_ASPECT_RATIO } from "@components/card/cardLayout";
import CardSurface from "@components/card/CardSurface";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import WindLines from "@components/WindLines";

const RING_GAP = 3;

const GradientPicker = ({ value, onChange }) => {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={styles.options}>
      {CARD_GRADIENT_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`members.gradients.${name}`)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.option, name === value && styles.selected]}
        >
          <CardSurface
            card={CARD_GRADIENTS[name]}
            radius={radii.input - RING_GAP - 2}
            style={styles.card}
          >
            <WindLines />
            {name === value && <Icon icon={Check} color="white" strokeWidth={2.4} />}
          </CardSurface>
        </Touchable>
      ))}
    </View>
  );
};

export default GradientPicker;

const styles = StyleSheet.create({
  options: { flexDirection: "row", gap: spacing.xs },
  option: {
    flex: 1,
    padding: RING_GAP,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
  card: { aspectRatio: CARD_ASPECT_RATIO, alignItems: "center", justifyContent: "center" },
});
