import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import CardRadioRow from "@components/card/CardRadioRow";
import Surface from "@components/Surface";
import { getOwnCard, listUsableCards } from "../bookingRequest";
import { partyEdited } from "../draftReducer";
import { useWizard } from "../WizardContext";

/** Shown only to a user with a choice of cards. */
const CardPicker = () => {
  const { t } = useTranslation();
  const { club, draft, dispatch } = useWizard();
  const cards = listUsableCards(club.cards);
  if (cards.length < 2) {
    return null;
  }
  const selectedCard = getOwnCard(draft, cards);

  const renderCard = (card) => (
    <CardRadioRow
      key={card.id}
      card={card}
      isSelected={card === selectedCard}
      onPress={() => dispatch(partyEdited({ ownCardId: card.id }))}
    />
  );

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
});
