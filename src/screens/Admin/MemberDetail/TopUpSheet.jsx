import AmountSheet from "./AmountSheet";

const QUICK_AMOUNTS = [5000, 10000, 20000, 50000, 100000];

const TopUpSheet = ({ sheet, member }) => (
  <AmountSheet
    sheet={sheet}
    type="topup"
    card={sheet.subject}
    subtitle={member.displayName}
    target={{ memberCardId: sheet.subject.id }}
    quickAmounts={QUICK_AMOUNTS}
  />
);

export default TopUpSheet;
