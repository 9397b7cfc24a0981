import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getAccessLevel } from "@khazri/domain/roles";
import { setMemberRole } from "@api/services/memberService";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import ServerActionSheet from "@components/ServerActionSheet";
import Surface from "@components/Surface";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const FIELDS_BY_LEVEL = {
  guest: { role: "guest" },
  staff: { role: "admin", isRestricted: true },
  manager: { role: "admin", isRestricted: false },
};

const RoleOption = ({ level, isSelected, onPress }) => {
  const { t } = useTranslation();
  const name = t(`members.roles.${level}`);
  const description = t(`members.roleDescriptions.${level}`);

  return (
    <Surface
      role="radio"
      label={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="small" color="textMuted">
          {description}
        </AppText>
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? "accent" : "textMuted"}
      />
    </Surface>
  );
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
      <View role="radiogroup" style={styles.options}>
        {Object.keys(FIELDS_BY_LEVEL).map((option) => (
          <RoleOption
            key={option}
            level={option}
            isSelected={option === level}
            onPress={() => setLevel(option)}
          />
        ))}
      </View>
    </ServerActionSheet>
  );
};

export default RoleSheet;

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  selected: { borderColor: colors.accent },
  texts: { flex: 1 },
});
