import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "@components/AppText";
import Button from "@components/Button";
import NotificationPrompt from "@components/notification/NotificationPrompt";
import QueueRing from "@components/queue/QueueRing";
import CenteredSection from "./CenteredSection";
import QueueLayout from "./QueueLayout";
import QueueTiles from "./QueueTiles";

/** The ring is half full at this position, and fills as the position falls. */
const HALF_RING_POSITION = 8;
const MAX_LARGE_POSITION = 99;

const WaitingState = ({ view: { position, waitMinutes, queueEntry }, onLeave }) => {
  const { t } = useTranslation();

  return (
    <QueueLayout isLive>
      <CenteredSection>
        <QueueRing
          progress={HALF_RING_POSITION / (HALF_RING_POSITION + position)}
          aria-live="polite"
        >
          <AppText variant="overline" color="textMuted">
            {t("queue.waiting.position")}
          </AppText>
          <AppText
            variant="hero"
            allowFontScaling={false}
            style={position > MAX_LARGE_POSITION && styles.threeDigits}
          >
            {position}
          </AppText>
          <AppText color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {position === 1
              ? t("queue.waiting.next")
              : t("queue.waiting.ahead", { count: position - 1 })}
          </AppText>
        </QueueRing>
        <AppText variant="small" color="textMuted" align="center">
          {t("queue.waiting.keepOpen")}
        </AppText>
      </CenteredSection>
      <QueueTiles
        waitMinutes={waitMinutes}
        countText={t("common.guestCount", { count: queueEntry.guestCount })}
        countLabel={t("queue.yourParty")}
      />
      <NotificationPrompt subject="queue" />
      <Button label={t("queue.leave.action")} variant="secondary" onPress={onLeave} />
    </QueueLayout>
  );
};

export default WaitingState;

const styles = StyleSheet.create({
  threeDigits: { fontSize: 64 },
});
