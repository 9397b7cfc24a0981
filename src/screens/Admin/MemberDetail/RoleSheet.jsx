import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getAccessLevel } from "@khazri/domain/roles";
import { setMemberRole } from "@api/services/memberService";
import RadioRow from "@components/RadioRow";
import ServerActionSheet from "@components/ServerActionSheet";
import Surface from "@components/Surface";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const FIELDS_BY_LEVEL = {
  guest: { role: "guest" },
  staff: { role: "admin", isRestricted: true },
  manager: { role: "admin", isRestricted: false },
};

const RoleSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const action = useServerAction(setMemberRole);
  const member = sheet.subject;
  const currentLevel = getAccessLevel(member);
  // A new admin is restricted unless the manager chooses otherwise.
  const [level, setLevel] = useState(currentLevel === "guest" ? "staff" : currentLevel);

  const confirmRole = async () => {
    if ((await action.run({ userId: member.id, ...FIELDS_BY_LEVEL[level] })).isSuccess) {
      sheet.close();
      presentToast({ message: t("members.roleChanged") });
    }
  };

  return (
    <ServerActionSheet
      isVisible={sheet.isVisible}
      action={action}
      title={t("members.changeRole")}
      subtitle={`${member.displayName} · ${t(`members.roles.${currentLevel}`)}`}
      confirmLabel={t(`members.roleConfirmations.${level}`)}
      isDestructive={level === "guest"}
      isConfirmDisabled={level === currentLevel}
      onConfirm={confirmRole}
      onClose={sheet.close}
      onHidden={sheet.clear}
    >
      <Surface isList role="radiogroup">
        {Object.keys(FIELDS_BY_LEVEL).map((option) => (
          <RadioRow
            key={option}
            title={t(`members.roles.${option}`)}
            subtitle={t(`members.roleDescriptions.${option}`)}
            label={t(`members.roles.${option}`)}
            accessibilityHint={t(`members.roleDescriptions.${option}`)}
            isSelected={option === level}
            onPress={() => setLevel(option)}
          />
        ))}
      </Surface>
    </ServerActionSheet>
  );
};

export default RoleSheet;
