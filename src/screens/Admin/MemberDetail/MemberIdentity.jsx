import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import IconButton from "@components/IconButton";
import MemberTags from "@components/member/MemberTags";
import { callPhone } from "@utils/externalLinks";

const MemberIdentity = ({ member, photoUrl }) => {
  const { t } = useTranslation();
  const { displayName, phone } = member;

  return (
    <View style={styles.identity}>
      <View style={styles.row}>
        <Avatar name={displayName} photoUrl={photoUrl} size={64} />
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {displayName}
          </AppText>
          {Boolean(phone) && (
            <AppText variant="small" color="textMuted">
              {formatPhone(phone)}
            </AppText>
          )}
        </View>
        {Boolean(phone) && (
          <IconButton
            icon={Phone}
            label={t("members.call", { name: displayName })}
            onPress={() => callPhone(phone)}
          />
        )}
      </View>
      <MemberTags member={member} />
    </View>
  );
};

export default MemberIdentity;

const styles = StyleSheet.create({
  identity: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
