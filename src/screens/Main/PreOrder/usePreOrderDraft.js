import { useCallback, useState } from "react";
import { priceOrderLines, toRequestedLines } from "@khazri/domain/orderLines";
import { calculateTotals } from "@khazri/domain/totals";

/** Keeps the edited quantities apart from the saved ones, which stay live underneath. */
const usePreOrderDraft = (reservation, menuItems) => {
  const [editedQuantities, setEditedQuantities] = useState({});
  const existingLines = reservation.orderLines;
  const savedQuantities = Object.fromEntries(
    toRequestedLines(existingLines).map(({ menuItemId, qty }) => [menuItemId, qty]),
  );
  const quantities = { ...savedQuantities, ...editedQuantities };

  const requestedLines = Object.entries(quantities)
    .filter(([, qty]) => qty > 0)
    .map(([menuItemId, qty]) => ({ menuItemId, qty }));
  const { orderLines, unavailableItemIds } = priceOrderLines({
    requestedLines,
    menuItems,
    existingLines,
  });

  const setQuantity = useCallback(
    (menuItemId, qty) => setEditedQuantities((current) => ({ ...current, [menuItemId]: qty })),
    [],
  );

  const revertUnavailableItems = () =>
    setEditedQuantities((current) =>
      Object.fromEntries(
        Object.entries(current).filter(([id]) => !unavailableItemIds.includes(id)),
      ),
    );

  return {
    quantities,
    requestedLines,
    bill: { orderLines, ...calculateTotals({ ...reservation, orderLines }) },
    hasUnavailableItems: unavailableItemIds.length > 0,
    isChanged: Object.entries(quantities).some(([id, qty]) => qty !== (savedQuantities[id] ?? 0)),
    setQuantity,
    revertUnavailableItems,
  };
};

export default usePreOrderDraft;
