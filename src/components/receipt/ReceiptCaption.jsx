import AppText from "../AppText";

const ReceiptCaption = (textProps) => (
  <AppText variant="monoSmall" color="receiptTextMuted" align="center" {...textProps} />
);

export default ReceiptCaption;
