import { View } from "react-native";

const FakeGradient = ({ colors, style, ...viewProps }) => (
  <View
    {...viewProps}
    style={[style, { backgroundImage: `linear-gradient(135deg, ${colors.join(", ")})` }]}
  />
);

export default FakeGradient;
