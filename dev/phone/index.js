import { TurboModuleRegistry } from "react-native";
import registerApp from "@native/registerApp";
import emulatorPorts from "../emulatorPorts.json";
import firebaseConfig from "../firebaseConfig.json";
import { getEmulatorHost } from "./getEmulatorHost";

const { scriptURL } = TurboModuleRegistry.getEnforcing("SourceCode").getConstants();

registerApp({ firebaseConfig, emulators: { ...emulatorPorts, host: getEmulatorHost(scriptURL) } });
