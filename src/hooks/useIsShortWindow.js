import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 740;

/** True on a phone that has no room for a full-size illustration or heading above the controls. */
const useIsShortWindow = () => useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;

export default useIsShortWindow;
