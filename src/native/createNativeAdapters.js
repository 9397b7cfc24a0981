import { getReactNativePersistence } from "firebase/auth";
import createFirestorePushGateway from "@api/createFirestorePushGateway";
import createFunctionCrashReporter from "@api/createFunctionCrashReporter";
import Barcode from "./Barcode";
import createBrightness from "./createBrightness";
import createKeepAwake from "./createKeepAwake";
import createKeychainStorage from "./createKeychainStorage";
import createNotifier from "./createNotifier";
import Gradient from "./Gradient";
import haptics from "./haptics";
import imagePicker from "./imagePicker";
import launchScreen from "./launchScreen";
import Scanner from "./Scanner";
import WebView from "./WebView";

/** Returns the Adapters of AdaptersContext. Call it once, before the first render. */
const createNativeAdapters = () => {
  const crashReporter = createFunctionCrashReporter();
  const onError = (error) => crashReporter.report(error);

  return {
    authPersistence: getReactNativePersistence(createKeychainStorage({ onError })),
    brightness: createBrightness({ onError }),
    crashReporter,
    haptics,
    imagePicker,
    keepAwake: createKeepAwake(),
    launchScreen,
    notifier: createNotifier({ onError }),
    pushGateway: createFirestorePushGateway(),
    Barcode,
    Gradient,
    Scanner,
    WebView,
  };
};

export default createNativeAdapters;
