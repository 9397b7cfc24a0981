import JsBarcode from "jsbarcode";
import Svg, { Path, Rect } from "react-native-svg";

/** Returns one character per module: "1" for a bar and "0" for a space. */
const encodeCode128 = (value) => {
  const barcode = {};
  JsBarcode(barcode, value, { format: "CODE128" });
  return barcode.encodings.map((encoding) => encoding.data).join("");
};

const FakeBarcode = ({ value, width, height, color, backgroundColor }) => {
  const modules = encodeCode128(value);
  const barsPath = [...modules.matchAll(/1+/g)]
    .map(({ 0: bar, index }) => `M${index} 0h${bar.length}v1H${index}z`)
    .join("");

  return (
    <Svg
      testID="barcode"
      width={width}
      height={height}
      viewBox={`0 0 ${modules.length} 1`}
      preserveAspectRatio="none"
    >
      <Rect width={modules.length} height={1} fill={backgroundColor} />
      <Path d={barsPath} fill={color} />
    </Svg>
  );
};

export default FakeBarcode;
