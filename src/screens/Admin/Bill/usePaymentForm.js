import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import * as v from "valibot";
import { createMoneyInputSchema, parseMoneyInput } from "@khazri/domain/money";
import useFormatters from "@hooks/useFormatters";
import useSchemaForm from "@hooks/useSchemaForm";

export const isCardUsable = ({ blocked, balance }) => !blocked && balance > 0;

/** The card of the booking, then the primary card, then any other. */
const findDefaultCard = (usableCards, { memberCardId }) =>
  usableCards.find(({ id }) => id === memberCardId) ??
  usableCards.find(({ isPrimary }) => isPrimary) ??
  usableCards[0];

/** Splits the total between one of `cards` and the till. No `card` means all at the till. */
const usePaymentForm = (reservation, cards) => {
  const { formatMoneyInput } = useFormatters();
  // Undefined until staff choose; null for the till alone.
  const [selectedCardId, setSelectedCardId] = useState(undefined);
  const usableCards = cards.filter(isCardUsable);
  const card =
    selectedCardId === undefined
      ? findDefaultCard(usableCards, reservation)
      : usableCards.find(({ id }) => id === selectedCardId);

  const maximum = Math.min(card?.balance ?? 0, reservation.total);
  const defaultText = formatMoneyInput(maximum);
  const form = useSchemaForm(v.object({ cardAmount: createMoneyInputSchema({ maximum }) }), {
    cardAmount: defaultText,
  });
  const { isDirty } = form.formState;
  const typedAmount = parseMoneyInput(useWatch({ control: form.control, name: "cardAmount" }));

  // The amount follows the balance and the total until staff type their own.
  useEffect(() => {
    if (!isDirty) {
      form.reset({ cardAmount: defaultText });
    }
  }, [form, isDirty, defaultText]);

  return {
    form,
    card,
    tillAmount: reservation.total - Math.min(typedAmount ?? 0, maximum),
    selectCard: (cardId) => {
      setSelectedCardId(cardId);
      form.reset();
    },
  };
};

export default usePaymentForm;
