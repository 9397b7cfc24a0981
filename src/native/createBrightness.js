import { getBrightnessLevel, setBrightnessLevel } from "@adrianso/react-native-device-brightness";
import { AppState } from "react-native";
import shareActivation from "./shareActivation";

const MAXIMUM_LEVEL = 1;

const createBrightness = ({ onError }) => {
  // On Android the saved level is -1, which hands the window back to the system setting.
  let savedLevel = null;
  let lastChange = Promise.resolve();

  const raiseLevel = async () => {
    savedLevel ??= await getBrightnessLevel();
    await setBrightnessLevel(MAXIMUM_LEVEL);
  };

  const restoreLevel = async () => {
    if (savedLevel !== null) {
      await setBrightnessLevel(savedLevel);
      savedLevel = null;
    }
  };

  // Changes run in order, so a restore cannot overtake the read of the level that it restores.
  const enqueueChange = (change) => {
    lastChange = lastChange.then(change).catch(onError);
  };

  const maximize = shareActivation(() => {
    enqueueChange(raiseLevel);
    // iOS changes the system brightness, which would stay at the maximum in other apps.
    const subscription = AppState.addEventListener("change", (appState) =>
      enqueueChange(appState === "active" ? raiseLevel : restoreLevel),
    );
    return () => {
      subscription.remove();
      enqueueChange(restoreLevel);
    };
  });

  return { maximize };
};

export default createBrightness;
