import { setMemberDisabled } from "@api/services/memberService";
import ChangeSheet from "./ChangeSheet";

const DisableMemberSheet = ({ sheet }) => {
  const { id, displayName, disabled } = sheet.subject;

  return (
    <ChangeSheet
      sheet={sheet}
      change={disabled ? "enable" : "disable"}
      subtitle={displayName}
      isDestructive={!disabled}
      sendRequest={setMemberDisabled}
      request={{ userId: id, disabled: !disabled }}
    />
  );
};

export default DisableMemberSheet;
