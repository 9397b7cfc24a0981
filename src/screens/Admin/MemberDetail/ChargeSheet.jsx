import AmountSheet from "./AmountSheet";

const ChargeSheet = ({ sheet, member }) => (
  <AmountSheet
    sheet={sheet}
    type="spend"
    card={sheet.subject}
    subtitle={member.displayName}
    target={{ memberCardId: sheet.subject.id }}
    maximum={sheet.subject.balance}
  />
);

export default ChargeSheet;
