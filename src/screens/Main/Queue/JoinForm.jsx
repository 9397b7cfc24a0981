import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Stepper from "@components/Stepper";
import Surface from "@components/Surface";
import WindLines from "@components/WindLines";
import Centered from "./Centered";
import JoinButton from "./JoinButton";
import QueueLine from "./QueueLine";
import QueueTiles from "./QueueTiles";

const DEFAULT_GUEST_COUNT = 2;

const JoinForm = ({ view: { position, waitMinutes, maxGuestCount } }) => {
  const { t } = useTranslation();
  const [guestCount, setGuestCount] = useState(Math.min(DEFAULT_GUEST_COUNT, maxGuestCount));
  const waitingCount = position - 1;

  return (
    <>
      <Centered>
        <QueueLine waitingCount={waitingCount} />
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" align="center">
            {t("queue.join.title")}
          </AppText>
          <AppText color="textMuted" align="center">
            {t("queue.join.message")}
          </AppText>
        </View>
      </Centered>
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
          value={guestCount}
          min={1}
          max={maxGuestCount}
          onChange={setGuestCount}
        />
      </Surface>
      <JoinButton
        label={t("queue.join.action")}
        guestCount={guestCount}
        maxGuestCount={maxGuestCount}
      />
    </>
  );
};

export default JoinForm;

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.md },
  party: { gap: spacing.lg, paddingVertical: spacing.xl, overflow: "hidden" },
});
