import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import DiscardSheet from "@components/DiscardSheet";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useReservation from "@hooks/useReservation";
import BillEditor from "./BillEditor";
import ClosedBill from "./ClosedBill";
import PaymentSheet from "./PaymentSheet";
import useBillEdits from "./useBillEdits";

const Bill = ({ route }) => {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const reservationResource = useReservation(reservationId);
  const reservation = reservationResource.data;
  const edits = useBillEdits(reservationId);
  const [draftQuantities, setDraftQuantities] = useState({});
  const [isPaying, setIsPaying] = useState(false);

  const isOpen = reservation?.status === "seated";
  const draftLines = Object.entries(draftQuantities)
    .filter(([, qty]) => qty > 0)
    .map(([menuItemId, qty]) => ({ menuItemId, qty }));
  const guard = useDiscardGuard(isOpen && (draftLines.length > 0 || edits.isSaving));

  const setDraftQuantity = useCallback(
    (menuItemId, qty) => setDraftQuantities((current) => ({ ...current, [menuItemId]: qty })),
    [],
  );

  const draft = {
    quantities: draftQuantities,
    lines: draftLines,
    setQuantity: setDraftQuantity,
    addToBill: () => {
      draftLines.forEach((fields) => edits.enqueue({ functionName: "addBillLine", fields }));
      setDraftQuantities({});
    },
  };

  return (
    <>
      {isOpen ? (
        <BillEditor
          reservation={reservation}
          edits={edits}
          draft={draft}
          onComplete={() => setIsPaying(true)}
        />
      ) : (
        <ClosedBill reservationResource={reservationResource} />
      )}
      {reservation && (
        <PaymentSheet
          reservation={reservation}
          edits={edits}
          isVisible={isPaying && isOpen}
          onClose={() => setIsPaying(false)}
        />
      )}
      <DiscardSheet guard={guard} message={t("bill.discardMessage")} />
    </>
  );
};

export default Bill;
