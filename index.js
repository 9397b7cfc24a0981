import { assertReleaseConfig } from "@native/assertReleaseConfig.mjs";
import registerApp from "@native/registerApp";
import firebaseConfig from "./firebaseConfig.json";

assertReleaseConfig(firebaseConfig);
registerApp({ firebaseConfig });
