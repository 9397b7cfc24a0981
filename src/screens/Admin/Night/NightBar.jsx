import { useNavigation } from "@react-navigation/native";
import Contact from "lucide-react-native/icons/contact";
import MapIcon from "lucide-react-native/icons/map";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import useIsNarrowWindow from "@hooks/useIsNarrowWindow";
import routeNames from "@navigation/routeNames";

const NightBar = ({ businessDate }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrowWindow();

  return (
    <BottomBar isRow>
      <IconButton
        icon={MapIcon}
        label={t("night.bar.map")}
        onPress={() => navigate(routeNames.nightMap, { businessDate })}
      />
      <IconButton
        icon={Users}
        label={t("adminQueue.title")}
        onPress={() => navigate(routeNames.adminQueue)}
      />
      <Button
        icon={isNarrow ? undefined : ScanLine}
        label={t("night.bar.scan")}
        onPress={() => navigate(routeNames.door)}
        style={styles.scan}
      />
      <IconButton
        icon={Contact}
        label={t("night.bar.members")}
        onPress={() => navigate(routeNames.members)}
      />
      <IconButton
        icon={Settings}
        label={t("night.bar.club")}
        onPress={() => navigate(routeNames.club)}
      />
    </BottomBar>
  );
};

export default NightBar;

const styles = StyleSheet.create({
  scan: { flex: 1, paddingHorizontal: spacing.xs },
});
