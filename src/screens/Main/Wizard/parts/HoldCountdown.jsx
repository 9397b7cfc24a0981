import { useTranslation } from "react-i18next";
import { HOLD_DURATION_MS } from "@khazri/domain/tableStatus";
import AppText from "@components/AppText";
import useNow from "@hooks/useNow";
import formatCountdown from "@utils/formatCountdown";

const SECOND_MS = 1000;
const WARNING_SECONDS = 60;

/** It keeps its own clock, so that only this line renders every second. */
const HoldCountdown = ({ tableLabel, expiresAt }) => {
  const { t } = useTranslation();
  const remainingMs = Math.min(expiresAt - useNow(SECOND_MS), HOLD_DURATION_MS);
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  const isEnding = seconds > 0 && seconds <= WARNING_SECONDS;

  return (
    <AppText variant="small" color={isEnding ? "warning" : "textMuted"}>
      {seconds > 0
        ? t("wizard.hold.active", { table: tableLabel, time: formatCountdown(remainingMs) })
        : t("wizard.hold.lapsed")}
    </AppText>
  );
};

export default HoldCountdown;
