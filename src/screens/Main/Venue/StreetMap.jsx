import { useState } from "react";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/spacing";
import Skeleton from "@components/Skeleton";
import StateMessage from "@components/StateMessage";
import UnavailableState from "@components/UnavailableState";
import useAdapters from "@hooks/useAdapters";
import useConnection from "@hooks/useConnection";
import { buildMapWidgetUrl } from "@utils/mapLinks";

/** The web view is unmounted after an error, so that Retry loads the page again. */
const MapWidget = ({ url }) => {
  const { t } = useTranslation();
  const { WebView } = useAdapters();
  const [status, setStatus] = useState("loading");

  if (status === "error") {
    return (
      <StateMessage
        isCompact
        icon={MapPinOff}
        tone="warning"
        title={t("floor.streetMapErrorTitle")}
        message={t("floor.streetMapErrorMessage")}
        actionLabel={t("common.retry")}
        onAction={() => setStatus("loading")}
      />
    );
  }
  return (
    <>
      <WebView
        url={url}
        onLoad={() => setStatus((current) => (current === "error" ? current : "ready"))}
        onError={() => setStatus("error")}
        style={StyleSheet.absoluteFill}
      />
      {status === "loading" && (
        <View accessible role="progressbar" aria-label={t("ui.loading")} style={styles.cover}>
          <Skeleton height="100%" radius={0} />
        </View>
      )}
    </>
  );
};

const StreetMap = ({ venue }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();

  return (
    <View style={styles.frame}>
      {isOffline ? (
        <UnavailableState isCompact status="offline" message={t("floor.streetMapOffline")} />
      ) : (
        <MapWidget url={buildMapWidgetUrl(venue)} />
      )}
    </View>
  );
};

export default StreetMap;

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  cover: { position: "absolute", inset: 0, backgroundColor: colors.sheet },
});
