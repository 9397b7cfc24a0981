import { useTranslation } from "react-i18next";
import { setMemberDisabled } from "@api/services/memberService";
import ServerActionSheet from "@components/ServerActionSheet";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const DisableMemberSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const action = useServerAction(setMemberDisabled);
  const member = sheet.subject;
  const change = member.disabled ? "enable" : "disable";

  const confirmChange = async () => {
    if ((await action.run({ userId: member.id, disabled: !member.disabled })).isSuccess) {
      sheet.close();
      presentToast({ message: t(`members.changes.${change}.done`) });
    }
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t(`members.changes.${change}.title`)}
      subtitle={member.displayName}
      message={t(`members.changes.${change}.message`)}
      confirmLabel={t(`members.changes.${change}.confirm`)}
      isDestructive={!member.disabled}
      onConfirm={confirmChange}
      onClose={sheet.close}
    />
  );
};

export default DisableMemberSheet;
