import { useWindowDimensions } from "react-native";

/** In points, at the default font scale. */
const MIN_REGULAR_WIDTH = 360;

const useIsNarrowWindow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};

export default useIsNarrowWindow;
