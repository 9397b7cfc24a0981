import { topUpCard } from "@api/services/cardService";
import AmountSheet from "./AmountSheet";

const QUICK_AMOUNTS = [5000, 10000, 20000, 50000, 100000];

const TopUpSheet = ({ sheet }) => (
  <AmountSheet
    sheet={sheet}
    type="topup"
    card={sheet.subject}
    sendRequest={topUpCard}
    request={{ memberCardId: sheet.subject.id }}
    quickAmounts={QUICK_AMOUNTS}
  />
);

export default TopUpSheet;
