import { chargeCard } from "@api/services/cardService";
import AmountSheet from "./AmountSheet";

const ChargeSheet = ({ sheet }) => (
  <AmountSheet
    sheet={sheet}
    type="spend"
    card={sheet.subject}
    sendRequest={chargeCard}
    request={{ memberCardId: sheet.subject.id }}
    maximum={sheet.subject.balance}
    hasDescription
  />
);

export default ChargeSheet;
