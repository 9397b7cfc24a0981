import { Dimensions } from "react-native";

/** Sets the window size, in points, for components that are rendered afterwards. */
export const mockWindowSize = ({ width = 390, height = 844 }) =>
  jest.spyOn(Dimensions, "get").mockReturnValue({ width, height, scale: 2, fontScale: 1 });
