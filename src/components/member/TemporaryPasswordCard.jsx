import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import spacing from "@assets/spacing";
import AppText from "../AppText";
import Notice from "../Notice";
import DashedDivider from "../receipt/DashedDivider";
import ReceiptPaper from "../receipt/ReceiptPaper";

const Credential = ({ label, value, testID }) => (
  <View style={styles.credential}>
    <AppText variant="overline" color="receiptTextMuted">
      {label}
    </AppText>
    <AppText selectable testID={testID} variant="monoLarge" color="receiptText">
      {value}
    </AppText>
  </View>
);

/** The sign-in details that an admin hands to `member`. */
const TemporaryPasswordCard = ({ member, temporaryPassword }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <ReceiptPaper>
        <Credential label={t("members.phone")} value={formatPhone(member.phone)} />
        <DashedDivider />
        <Credential
          testID="temporary-password"
          label={t("members.temporaryPassword")}
          value={temporaryPassword}
        />
      </ReceiptPaper>
      <Notice message={t("members.passwordShownOnce")} />
    </View>
  );
};

export default TemporaryPasswordCard;

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  credential: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xs },
});
