import { useState } from "react";
import { useTranslation } from "react-i18next";
import { resetMemberPassword } from "@api/services/memberService";
import Button from "@components/Button";
import SharePasswordButton from "@components/member/SharePasswordButton";
import TemporaryPasswordCard from "@components/member/TemporaryPasswordCard";
import ServerActionSheet from "@components/ServerActionSheet";
import Sheet from "@components/Sheet";
import useServerAction from "@hooks/useServerAction";

/** Asks first, then shows the new password. Closing the second sheet drops it from memory. */
const ResetPasswordSheets = ({ sheet }) => {
  const { t } = useTranslation();
  const action = useServerAction(resetMemberPassword);
  const [temporaryPassword, setTemporaryPassword] = useState(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const member = sheet.subject;

  const confirmReset = async () => {
    const { isSuccess, response } = await action.run({ userId: member.id });
    if (isSuccess) {
      setTemporaryPassword(response.temporaryPassword);
      sheet.close();
    }
  };

  const hidePassword = () => setIsPasswordVisible(false);

  return (
    <>
      <ServerActionSheet
        isVisible={sheet.isVisible}
        action={action}
        title={t("members.resetTitle")}
        subtitle={member.displayName}
        message={t("members.resetMessage")}
        confirmLabel={t("members.confirmReset")}
        isDestructive
        onConfirm={confirmReset}
        onClose={sheet.close}
        onHidden={() => setIsPasswordVisible(temporaryPassword !== null)}
      />
      <Sheet
        isVisible={isPasswordVisible}
        title={t("members.passwordReset")}
        subtitle={member.displayName}
        onClose={hidePassword}
        onHidden={sheet.clear}
        footer={
          <>
            <SharePasswordButton member={member} temporaryPassword={temporaryPassword} />
            <Button variant="secondary" label={t("common.done")} onPress={hidePassword} />
          </>
        }
      >
        <TemporaryPasswordCard member={member} temporaryPassword={temporaryPassword} />
      </Sheet>
    </>
  );
};

export default ResetPasswordSheets;
