import { formatCardNumber } from "@khazri/domain/cards";
import { setCardBlocked } from "@api/services/cardService";
import ChangeSheet from "./ChangeSheet";

const BlockCardSheet = ({ sheet }) => {
  const { id, cardNumber, blocked } = sheet.subject;

  return (
    <ChangeSheet
      sheet={sheet}
      change={blocked ? "unblock" : "block"}
      subtitle={formatCardNumber(cardNumber)}
      isDestructive={!blocked}
      sendRequest={setCardBlocked}
      request={{ memberCardId: id, blocked: !blocked }}
    />
  );
};

export default BlockCardSheet;
