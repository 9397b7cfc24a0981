import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import shareActivation from "./shareActivation";

const createKeepAwake = () => ({
  activate: shareActivation(() => {
    activateKeepAwake();
    return deactivateKeepAwake;
  }),
});

export default createKeepAwake;
