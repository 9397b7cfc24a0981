import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import { openExternalUrl } from "@utils/externalLinks";
import { buildAppleMapsUrl, buildDirectionsUrl } from "@utils/mapLinks";

const DirectionsBar = ({ venue }) => {
  const { t } = useTranslation();

  return (
    <BottomBar isPlain>
      <Button
        icon={Navigation}
        label={t("floor.directions")}
        onPress={() => openExternalUrl(buildDirectionsUrl(venue))}
      />
      {Platform.OS === "ios" && (
        <Button
          variant="secondary"
          label={t("floor.openAppleMaps")}
          onPress={() => openExternalUrl(buildAppleMapsUrl(venue))}
        />
      )}
    </BottomBar>
  );
};

export default DirectionsBar;
