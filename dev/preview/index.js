/* eslint-env browser */
import { AppRegistry } from "react-native";
import App from "../../App";
import { name as appName } from "../../app.json";
import { loadAppProps } from "./loadAppProps";

const startApp = async () => {
  const initialProps = await loadAppProps();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag: document.getElementById("root"), initialProps });
  window.khazriFakes = initialProps.adapters;
};

startApp();
