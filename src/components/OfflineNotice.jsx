import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import useConnection from "@hooks/useConnection";
import AppText from "./AppText";
import Button from "./Button";

/** Says why actions are disabled and offers Retry. Renders nothing while the app is online. */
const OfflineNotice = ({ message, style }) => {
  const { t } = useTranslation();
  const { isOffline, isReconnecting, retry } = useConnection();
  if (!isOffline) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <AppText variant="small" color="textMuted" style={styles.message}>
        {message ?? t("common.offlineChanges")}
      </AppText>
      <Button
        label={t("common.retry")}
        variant="secondary"
        size="small"
        isBusy={isReconnecting}
        onPress={retry}
      />
    </View>
  );
};

export default OfflineNotice;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
});
