import BootSplash from "react-native-bootsplash";
import launchScreen from "./launchScreen";

test("fades the launch screen out", () => {
  launchScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
