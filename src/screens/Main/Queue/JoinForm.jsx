import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Stepper from "@components/Stepper";
import Surface from "@components/Surface";
import WindLines from "@components/WindLines";
import useIsShortWindow from "@hooks/useIsShortWindow";
import CenteredSection from "./CenteredSection";
import JoinButton from "./JoinButton";
import QueueLayout from "./QueueLayout";
import QueueLine from "./QueueLine";
import QueueTiles from "./QueueTiles";

const JoinForm = ({ view: { position, waitMinutes, maxGuestCount }, guestCount, onChange }) => {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const waitingCount = position - 1;

  const joinButton = (
    <JoinButton
      label={t("queue.join.action")}
      guestCount={guestCount}
      maxGuestCount={maxGuestCount}
    />
  );

  return (
    <QueueLayout isLive actions={joinButton}>
      <CenteredSection>
        {!isShortWindow && <QueueLine waitingCount={waitingCount} />}
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" align="center">
            {t("queue.join.title")}
          </AppText>
          <AppText color="textMuted" align="center">
            {t("queue.join.message")}
          </AppText>
        </View>
      </CenteredSection>
      <QueueTiles
        waitMinutes={waitMinutes}
        countText={
          waitingCount > 0 ? t("queue.join.length", { count: waitingCount }) : t("queue.join.empty")
        }
        countLabel={t("queue.join.waitingNow")}
      />
      <Surface style={styles.party}>
        <WindLines color="accent" opacity={0.1} />
        <AppText variant="section" align="center">
          {t("queue.join.question")}
        </AppText>
        <Stepper
          label={t("queue.join.guests")}
          value={Math.min(guestCount, maxGuestCount)}
          min={1}
          max={maxGuestCount}
          onChange={onChange}
        />
      </Surface>
    </QueueLayout>
  );
};

export default JoinForm;

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.md },
  party: { gap: spacing.sm, overflow: "hidden" },
});
