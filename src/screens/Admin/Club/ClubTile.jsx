import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Surface from "@components/Surface";

/** Opens `routeName`. A locked tile says why, and is not a control. */
const ClubTile = ({ icon, title, detail, routeName, isLocked = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Surface
      accessible
      onPress={isLocked ? undefined : () => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <Icon
        icon={isLocked ? Lock : icon}
        size={24}
        color={isLocked ? "textMuted" : "accent"}
        style={styles.icon}
      />
      <AppText variant="bodyStrong" color={isLocked ? "textMuted" : "text"}>
        {title}
      </AppText>
      <AppText variant="small" color="textMuted">
        {isLocked ? t("club.managersOnly") : detail}
      </AppText>
    </Surface>
  );
};

export default ClubTile;

const styles = StyleSheet.create({
  tile: { flex: 1, paddingRight: spacing.sm },
  icon: { marginBottom: spacing.lg },
});
