import Ban from "lucide-react-native/icons/ban";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getAccessLevel, isRootUser } from "@khazri/domain/roles";
import spacing from "@assets/spacing";
import Tag from "../Tag";

/** A member's role and account state. An ordinary active member has no tags. */
const MemberTags = ({ member }) => {
  const { t } = useTranslation();
  const accessLevel = isRootUser(member) ? "root" : getAccessLevel(member);
  const tags = [
    accessLevel !== "guest" && {
      tone: "vip",
      icon: ShieldCheck,
      label: t(`members.roles.${accessLevel}`),
    },
    member.disabled && { tone: "danger", icon: Ban, label: t("members.disabled") },
    member.mustChangePassword && {
      tone: "warning",
      icon: KeyRound,
      label: t("members.temporaryPassword"),
    },
  ].filter(Boolean);

  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
};

export default MemberTags;

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
