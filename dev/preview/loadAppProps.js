/* eslint-env browser */
import { browserLocalPersistence } from "firebase/auth";
import createFirestorePushGateway from "@api/createFirestorePushGateway";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakePushGateway } from "../fakes/createFakePushGateway";
import firebaseConfig from "../firebaseConfig.json";
import { createBannerNotifier } from "./createBannerNotifier";
import { fileImagePicker } from "./fileImagePicker";

const adapters = createFakeAdapters({
  authPersistence: browserLocalPersistence,
  imagePicker: fileImagePicker,
  notifier: createBannerNotifier(),
  pushGateway: createFakePushGateway(createFirestorePushGateway()),
});

/** A phone has its fonts before the first layout, so the preview loads them first too. */
const loadFonts = () => Promise.all(Array.from(document.fonts, (font) => font.load()));

export const loadAppProps = async () => {
  const [emulatorsResponse] = await Promise.all([fetch("/emulators.json"), loadFonts()]);
  return { adapters, firebaseConfig, emulators: await emulatorsResponse.json() };
};
