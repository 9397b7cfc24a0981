import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maskCardNumber } from "@khazri/domain/cards";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import ListRow from "@components/ListRow";
import Surface from "@components/Surface";
import useAdapters from "@hooks/useAdapters";
import useFormatters from "@hooks/useFormatters";
import { getOwnCard, listUsableCards } from "../bookingRequest";
import { partyEdited } from "../draftReducer";
import { useWizard } from "../WizardContext";

/** Shown only to a user with a choice of cards. */
const CardPicker = () => {
  const { t } = useTranslation();
  const { Gradient } = useAdapters();
  const { formatMoney } = useFormatters();
  const { club, draft, dispatch } = useWizard();
  const cards = listUsableCards(club.cards);
  if (cards.length < 2) {
    return null;
  }
  const selectedCard = getOwnCard(draft, cards);

  const renderCard = (card) => {
    const isSelected = card === selectedCard;
    return (
      <ListRow
        key={card.id}
        role="radio"
        aria-checked={isSelected}
        title={maskCardNumber(card.cardNumber)}
        value={formatMoney(card.balance)}
        leading={<Gradient colors={[card.gradientFrom, card.gradientTo]} style={styles.swatch} />}
        trailing={
          <View style={[styles.radio, isSelected && styles.checked]}>
            {isSelected && <Icon icon={Check} size={14} color="textInverse" strokeWidth={3} />}
          </View>
        }
        hasChevron={false}
        onPress={() => dispatch(partyEdited({ ownCardId: card.id }))}
      />
    );
  };

  return (
    <View style={styles.picker}>
      <AppText variant="small" color="textMuted">
        {t("wizard.guests.card")}
      </AppText>
      <Surface isList role="radiogroup" aria-label={t("wizard.guests.card")}>
        {cards.map(renderCard)}
      </Surface>
    </View>
  );
};

export default CardPicker;

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  swatch: { width: 42, height: 27, borderRadius: 6 },
  radio: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
