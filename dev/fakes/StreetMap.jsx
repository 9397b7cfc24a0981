import Svg, { Circle, G, Path, Rect } from "react-native-svg";

const SIDE_STREET_OFFSETS = [-110, -62, -20, 34, 78, 128, 170, 226, 268, 322, 370, 418, 470];

const SIDE_STREETS_PATH = SIDE_STREET_OFFSETS.map(
  (offset) => `M${offset} -150V550M-150 ${offset}H550`,
).join("");

const SHORE_PATH = "M90 420C170 320 270 262 420 232";

/** A drawing of a seaside street grid with a pin at its centre. */
const StreetMap = () => (
  <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
    <Rect width={400} height={400} fill="#171C26" />
    <G transform="rotate(-22 200 200)" fill="none">
      <Rect x={78} y={78} width={50} height={92} fill="#182C27" />
      <Rect x={268} y={128} width={54} height={42} fill="#182C27" />
      <Path d={SIDE_STREETS_PATH} stroke="#262E3D" strokeWidth={4} />
      <Path d="M170 -150V550M-150 226H550M-150 78H550" stroke="#364156" strokeWidth={8} />
    </G>
    <Path d={`${SHORE_PATH}V420z`} fill="#0F2435" stroke="#182C27" strokeWidth={22} />
    <Circle cx={200} cy={212} r={24} fill="#A9DCF5" opacity={0.16} />
    <Path d="M200 212c-9-11-15-18-15-27a15 15 0 0 1 30 0c0 9-6 16-15 27z" fill="#A9DCF5" />
    <Circle cx={200} cy={185} r={5.5} fill="#0B0D12" />
  </Svg>
);

export default StreetMap;
