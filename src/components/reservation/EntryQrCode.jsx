import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import AppText from "../AppText";

/** Modules per side for a 24-character token. A longer token only widens the margin. */
const CODE_MODULE_COUNT = 25;
const MARGIN_MODULE_COUNT = 4;
const SIDE_MODULE_COUNT = CODE_MODULE_COUNT + 2 * MARGIN_MODULE_COUNT;

/**
 * The QR code of `qrToken` above the typed entry code, for a light background.
 *
 * @param {object} props
 * @param {number} props.maxSize Rounded down to whole points per module, which keeps edges sharp.
 * @param {string} props.backgroundColor A key of colors.
 */
const EntryQrCode = ({ reservation, maxSize, backgroundColor, codeStyle }) => {
  const { t } = useTranslation();
  const size = Math.floor(maxSize / SIDE_MODULE_COUNT) * SIDE_MODULE_COUNT;

  return (
    <View style={styles.container}>
      <View testID="entry-qr" accessible role="img" aria-label={t("reservation.entry.qrLabel")}>
        <QRCode
          value={reservation.qrToken}
          size={size}
          quietZone={(size * MARGIN_MODULE_COUNT) / CODE_MODULE_COUNT}
          color={colors.receiptText}
          backgroundColor={colors[backgroundColor]}
        />
      </View>
      <AppText variant="monoLarge" color="receiptText" style={[styles.code, codeStyle]}>
        {reservation.entryCode}
      </AppText>
    </View>
  );
};

export default EntryQrCode;

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  // The line's leading is blank, so it may overlap the QR code's margin.
  code: { marginTop: -spacing.xs, letterSpacing: 4 },
});
