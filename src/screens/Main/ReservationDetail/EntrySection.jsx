import { useNavigation } from "@react-navigation/native";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import ReceiptCaption from "@components/receipt/ReceiptCaption";
import EntryQrCode from "@components/reservation/EntryQrCode";
import formatEntryHint from "@components/reservation/formatEntryHint";
import { isEntryCodeVisible } from "@components/reservation/statusAppearance";
import useStatusExplanation from "@components/reservation/useStatusExplanation";
import Touchable from "@components/Touchable";
import routeNames from "@navigation/routeNames";

const QR_SIZE = 200;
const STAMP_COLORS = { cancelled: "receiptStamp", noShow: "receiptTextMuted" };

const EntryCodeButton = ({ reservation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t("reservation.entry.enlarge", { code: reservation.entryCode })}
      onPress={() => navigation.navigate(routeNames.entryCode, { reservationId: reservation.id })}
      style={styles.entryCode}
    >
      <EntryQrCode reservation={reservation} maxSize={QR_SIZE} backgroundColor="receiptPaper" />
      <ReceiptCaption>{formatEntryHint(reservation, t)}</ReceiptCaption>
    </Touchable>
  );
};

const StatusStamp = ({ status }) => {
  const { t } = useTranslation();
  const color = STAMP_COLORS[status];

  return (
    <View aria-hidden style={[styles.stamp, { borderColor: colors[color] }]}>
      <AppText variant="heading" color={color} style={styles.stampText}>
        {t(`reservation.stamp.${status}`)}
      </AppText>
    </View>
  );
};

/** The receipt's entry code, or the reason that it has none. A paid bill has no such section. */
const EntrySection = ({ reservation }) => {
  const { t } = useTranslation();
  const explainStatus = useStatusExplanation();
  const { status, cancellationReason } = reservation;

  if (isEntryCodeVisible(status)) {
    return <EntryCodeButton reservation={reservation} />;
  }
  return (
    <View style={styles.explanation}>
      {status === "pending" ? (
        <View style={styles.emptyFrame}>
          <Icon icon={Hourglass} size={36} color="receiptTextMuted" strokeWidth={1.5} />
        </View>
      ) : (
        <StatusStamp status={status} />
      )}
      <AppText variant="mono" color="receiptText" align="center">
        {explainStatus(reservation)}
      </AppText>
      {Boolean(cancellationReason) && (
        <AppText variant="monoStrong" color="receiptText" align="center">
          {t("reservation.quote", { text: cancellationReason })}
        </AppText>
      )}
    </View>
  );
};

export default EntrySection;

const styles = StyleSheet.create({
  // The QR code brings its own margin.
  entryCode: { marginTop: -spacing.xs },
  explanation: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.xs },
  emptyFrame: {
    width: 104,
    height: 104,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.receiptRule,
  },
  stamp: {
    marginVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.small,
    borderWidth: 2.5,
    transform: [{ rotate: "-5deg" }],
  },
  stampText: { letterSpacing: 1.5 },
});
