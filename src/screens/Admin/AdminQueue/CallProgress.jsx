import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getRemainingCallTime, QUEUE_CALL_TIMEOUT_MS } from "@khazri/domain/queueRules";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import ProgressBar from "@components/ProgressBar";
import useNow from "@hooks/useNow";
import formatCountdown from "@utils/formatCountdown";

const SECOND_MS = 1000;

const CallProgress = ({ entry }) => {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const remainingMs = getRemainingCallTime(entry, now);

  return (
    <View style={styles.countdown}>
      <View style={styles.bar}>
        <ProgressBar
          progress={remainingMs / QUEUE_CALL_TIMEOUT_MS}
          label={t("queue.called.timeLeft")}
          tone="success"
        />
      </View>
      <AppText variant="monoStrong" color="success">
        {formatCountdown(remainingMs)}
      </AppText>
    </View>
  );
};

export default CallProgress;

const styles = StyleSheet.create({
  countdown: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bar: { flex: 1 },
});
