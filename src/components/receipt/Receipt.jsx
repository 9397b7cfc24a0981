import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import AppText from "../AppText";
import Wordmark from "../Wordmark";
import DashedDivider from "./DashedDivider";
import ReceiptCaption from "./ReceiptCaption";
import ReceiptOrderTable from "./ReceiptOrderTable";
import ReceiptPaper from "./ReceiptPaper";
import ReceiptRow from "./ReceiptRow";
import ReceiptTotals from "./ReceiptTotals";

/**
 * @param {object} props
 * @param {object} props.reservation A stored reservation, or a draft with its party, table, time
 *   and bill fields.
 * @param {React.ReactNode} [props.entrySection] Rendered between the party and the order.
 * @param {React.ReactNode} [props.footerSection] Rendered after the totals.
 */
const Receipt = ({ reservation, entrySection, footerSection }) => {
  const { t } = useTranslation();
  const { formatStartAt, translateField } = useFormatters();
  const { data: venue } = useResource("venue");

  return (
    <ReceiptPaper testID="receipt">
      <View>
        <Wordmark size={20} color="receiptText" align="center" />
        {venue && <ReceiptCaption>{translateField(venue, "address")}</ReceiptCaption>}
      </View>
      <DashedDivider />
      <View>
        <View style={styles.headline}>
          <AppText variant="monoStrong" color="receiptText">
            {formatStartAt(reservation.startAt)}
          </AppText>
          <AppText variant="monoStrong" color="receiptText">
            {`${translateField(reservation.hall, "name")} · ${reservation.tableLabel}`}
          </AppText>
        </View>
        <ReceiptRow
          label={reservation.guestName}
          value={t("common.guestCount", { count: reservation.guests })}
        />
      </View>
      <DashedDivider />
      {entrySection && (
        <>
          {entrySection}
          <DashedDivider />
        </>
      )}
      <ReceiptOrderTable orderLines={reservation.orderLines} />
      <DashedDivider />
      <ReceiptTotals reservation={reservation} />
      {footerSection && (
        <>
          <DashedDivider />
          {footerSection}
        </>
      )}
    </ReceiptPaper>
  );
};

export default Receipt;

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
