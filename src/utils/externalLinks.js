import { Linking } from "react-native";
import i18n from "@i18n/i18n";
import { presentToast } from "./toast";

/** Opens `url` in another app, or says that the phone has none for it. */
export const openExternalUrl = (url) =>
  Linking.openURL(url).catch(() =>
    presentToast({ message: i18n.t("common.cannotOpenLink"), tone: "danger" }),
  );

export const callPhone = (phone) => openExternalUrl(`tel:${phone}`);
