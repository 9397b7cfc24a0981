import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import { getCallExpiryTime } from "@khazri/domain/queueRules";
import spacing from "@assets/spacing";
import AppText from "../AppText";

/** Tells a called guest what to do, and shows the door staff who they are. */
const CallMessage = ({ queueEntry, color = "text" }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.message}>
      <AppText role="heading" variant="display" color={color} align="center">
        {t("queue.called.title")}
      </AppText>
      <AppText variant="section" color={color} align="center">
        {queueEntry.guestName}
      </AppText>
      <AppText color={color} align="center">
        {t("queue.called.message", { time: formatClockTime(getCallExpiryTime(queueEntry)) })}
      </AppText>
    </View>
  );
};

export default CallMessage;

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
});
