import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { formatCardNumber } from "@khazri/domain/cards";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import ReceiptCaption from "@components/receipt/ReceiptCaption";
import useAdapters from "@hooks/useAdapters";
import useFormatters from "@hooks/useFormatters";

const MAX_WIDTH = 270;
const HEIGHT = 56;
/** The gutter, and enough paper for the ten blank modules that Code 128 needs on each side. */
const SIDE_MARGIN = 56;

const BarcodeSection = ({ reservation, now }) => {
  const { t } = useTranslation();
  const { Barcode } = useAdapters();
  const { formatDateTime } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const isTonight = reservation.businessDate === getBusinessDate(now);

  return (
    <View style={styles.section}>
      <View accessible role="img" aria-label={t("receipt.barcode")}>
        <Barcode
          value={reservation.barcode}
          width={Math.min(windowWidth - 2 * SIDE_MARGIN, MAX_WIDTH)}
          height={HEIGHT}
          color={colors.receiptText}
          backgroundColor={colors.receiptPaper}
        />
      </View>
      <AppText variant="mono" color="receiptText" style={styles.digits}>
        {formatCardNumber(reservation.barcode)}
      </AppText>
      <ReceiptCaption>
        {isTonight
          ? t("receipt.barcodeHint")
          : t("receipt.paidAt", { time: formatDateTime(reservation.completedAt) })}
      </ReceiptCaption>
      <ReceiptCaption>{t("receipt.notFiscal")}</ReceiptCaption>
    </View>
  );
};

export default BarcodeSection;

const styles = StyleSheet.create({
  section: { alignItems: "center", paddingTop: spacing.xs },
  digits: { letterSpacing: 2 },
});
