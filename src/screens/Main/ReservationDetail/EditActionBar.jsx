import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Clock from "lucide-react-native/icons/clock";
import Martini from "lucide-react-native/icons/martini";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import IconDisc from "@components/IconDisc";
import Touchable from "@components/Touchable";

const ICONS = {
  updateGuestCount: Users,
  changeArrivalTime: Clock,
  updatePreOrder: Martini,
  move: ArrowLeftRight,
  cancel: X,
};

const EditActionBar = ({ actions, onAction }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Touchable
          key={action}
          label={t(`reservation.actions.${action}`)}
          onPress={() => onAction(action)}
          style={styles.action}
        >
          <IconDisc icon={ICONS[action]} tone={action === "cancel" ? "danger" : undefined} />
          <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {t(`reservation.shortActions.${action}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default EditActionBar;

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", gap: spacing.xs },
});
