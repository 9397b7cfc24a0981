import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import useFormatters from "@hooks/useFormatters";

/** One entry of the night's timeline. */
const AuditEventRow = ({ event }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { action, outcome, actorName, subjectLabel, amount, changedFields = [], at } = event;
  // A newer server may write actions and fields that this release has no text for.
  const phrase = t([`summary.actions.${action}`, "summary.unknownAction"], { context: outcome });
  const fieldNames = outcome
    ? []
    : changedFields.map((name) => t(`summary.fields.${name}`, { defaultValue: "" }));
  const detail = [
    subjectLabel,
    fieldNames.filter(Boolean).join(", "),
    amount > 0 && formatMoney(amount),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <View accessible style={styles.row}>
      <AppText variant="smallStrong" color="textMuted" style={styles.time}>
        {formatClockTime(at)}
      </AppText>
      <View style={styles.texts}>
        <View style={[styles.dot, amount > 0 && styles.moneyDot]} />
        <AppText variant="bodyStrong">{phrase}</AppText>
        {Boolean(detail) && <AppText variant="small">{detail}</AppText>}
        <AppText variant="small" color="textMuted">
          {actorName || t("summary.deletedAccount")}
        </AppText>
      </View>
    </View>
  );
};

export default memo(AuditEventRow);

const DOT_SIZE = 9;

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  time: { minWidth: 52, paddingTop: 2, paddingRight: spacing.sm, fontVariant: ["tabular-nums"] },
  texts: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  dot: {
    position: "absolute",
    top: 6,
    left: -(DOT_SIZE + 1) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  moneyDot: { backgroundColor: colors.vip },
});
