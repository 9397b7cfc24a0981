import { useTranslation } from "react-i18next";
import { HOLD_DURATION_MS } from "@khazri/domain/tableStatus";
import AppText from "@components/AppText";
import useNow from "@hooks/useNow";
import formatCountdown from "@utils/formatCountdown";

const SECOND_MS = 1000;
const WARNING_MS = 60 * SECOND_MS;

/** It keeps its own clock, so that only this line renders every second. */
const HoldCountdown = ({ tableLabel, expiresAt }) => {
  const { t } = useTranslation();
  const remainingMs = Math.min(expiresAt - useNow(SECOND_MS), HOLD_DURATION_MS);
  const isActive = remainingMs > 0;
  const isEnding = isActive && remainingMs <= WARNING_MS;

  return (
    <AppText variant="small" color={isEnding ? "warning" : "textMuted"}>
      {isActive
        ? t("wizard.hold.active", { table: tableLabel, time: formatCountdown(remainingMs) })
        : t("wizard.hold.lapsed")}
    </AppText>
  );
};

export default HoldCountdown;
