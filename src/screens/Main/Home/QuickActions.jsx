import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import useConnection from "@hooks/useConnection";
import routeNames from "@navigation/routeNames";

const DISC_SIZE = 56;

const QuickAction = ({ label, icon, routeName, isPrimary = false, isDisabled }) => {
  const navigation = useNavigation();

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate(routeName)}
      style={styles.action}
    >
      <View style={[styles.disc, isPrimary && styles.primaryDisc]}>
        <Icon icon={icon} size={24} color={isPrimary ? "textInverse" : "text"} />
      </View>
      <AppText variant="small" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
};

const QuickActions = () => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();

  return (
    <View style={styles.row}>
      <QuickAction
        label={t("home.reserve")}
        icon={Plus}
        routeName={routeNames.wizard}
        isPrimary
        isDisabled={isOffline}
      />
      <QuickAction label={t("common.tabs.map")} icon={MapIcon} routeName={routeNames.clubMap} />
      <QuickAction
        label={t("common.tabs.reservations")}
        icon={Ticket}
        routeName={routeNames.reservations}
      />
      <QuickAction label={t("home.history")} icon={History} routeName={routeNames.history} />
    </View>
  );
};

export default QuickActions;

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -spacing.sm, paddingVertical: spacing.xs },
  action: { flex: 1, alignItems: "center", gap: 6 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  primaryDisc: { backgroundColor: colors.accent },
});
