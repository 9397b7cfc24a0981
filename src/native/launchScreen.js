import BootSplash from "react-native-bootsplash";

const launchScreen = {
  hide: () => {
    BootSplash.hide({ fade: true });
  },
};

export default launchScreen;
