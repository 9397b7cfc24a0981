import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Icon from "@components/Icon";
import MemberTags from "@components/member/MemberTags";
import Touchable from "@components/Touchable";
import routeNames from "@navigation/routeNames";

const MemberRow = ({ member, searchToken }) => {
  const navigation = useNavigation();
  const { id, displayName, phone, username, disabled } = member;
  const logins = [phone && formatPhone(phone), username && `@${username}`].filter(Boolean);

  return (
    <Touchable
      onPress={() => navigation.navigate(routeNames.memberDetail, { userId: id, searchToken })}
      style={styles.row}
    >
      <View aria-hidden>
        <Avatar name={displayName} size={48} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={disabled ? "textMuted" : "text"} numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {logins.join(" · ")}
        </AppText>
        <MemberTags member={member} />
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
};

export default memo(MemberRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
});
