import { BarcodeCreatorView, BarcodeFormat } from "react-native-barcode-creator";

/** `color` and `backgroundColor` must be hex strings: the native view parses no other notation. */
const Barcode = ({ value, width, height, color, backgroundColor }) => (
  <BarcodeCreatorView
    format={BarcodeFormat.CODE128}
    value={value}
    foregroundColor={color}
    background={backgroundColor}
    style={{ width, height }}
  />
);

export default Barcode;
