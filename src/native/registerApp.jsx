import { AppRegistry } from "react-native";
import App from "../../App";
import { name as appName } from "../../app.json";
import createNativeAdapters from "./createNativeAdapters";

/** Registers App with the real adapters. Only the development entry point passes `emulators`. */
const registerApp = ({ firebaseConfig, emulators }) => {
  const adapters = createNativeAdapters();
  const Root = () => (
    <App adapters={adapters} firebaseConfig={firebaseConfig} emulators={emulators} />
  );
  AppRegistry.registerComponent(appName, () => Root);
};

export default registerApp;
