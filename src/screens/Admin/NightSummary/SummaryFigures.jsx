import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import StatTile from "@components/StatTile";
import TakingsCard from "./TakingsCard";

const SummaryFigures = ({ summary }) => {
  const { t } = useTranslation();
  const { partyCount, guestCount, noShowCount, expectedPartyCount, cancelledCount } = summary;

  return (
    <View style={styles.figures}>
      <TakingsCard summary={summary} />
      <View style={styles.tiles}>
        <StatTile value={partyCount} label={t("summary.parties")} />
        <StatTile value={guestCount} label={t("summary.guests")} />
        <StatTile value={noShowCount} label={t("summary.noShows")} />
      </View>
      {expectedPartyCount + cancelledCount > 0 && (
        <AppText variant="small" color="textMuted" align="center">
          {t("summary.otherParties", { expectedPartyCount, cancelledCount })}
        </AppText>
      )}
    </View>
  );
};

export default SummaryFigures;

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  tiles: { flexDirection: "row", gap: spacing.sm },
});
