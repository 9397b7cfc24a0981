import Clock from "lucide-react-native/icons/clock";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import formatWait from "@components/queue/formatWait";
import StatTile from "@components/StatTile";

/** The estimated wait beside a count of people. */
const QueueTiles = ({ waitMinutes, countText, countLabel }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.tiles}>
      <StatTile
        icon={Clock}
        value={t("queue.about", { duration: formatWait(waitMinutes, t) })}
        label={t("queue.estimatedWait")}
      />
      <StatTile icon={UsersRound} value={countText} label={countLabel} />
    </View>
  );
};

export default QueueTiles;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.md },
});
