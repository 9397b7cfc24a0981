import { memo } from "react";
import BellRing from "lucide-react-native/icons/bell-ring";
import TimerOff from "lucide-react-native/icons/timer-off";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii, sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import IconButton from "@components/IconButton";
import IconDisc from "@components/IconDisc";
import PartyActionButton from "@components/party/PartyActionButton";
import PartyActionRow from "@components/party/PartyActionRow";
import formatWait from "@components/queue/formatWait";
import Surface from "@components/Surface";
import useConnection from "@hooks/useConnection";
import CallButton from "./CallButton";
import CallProgress from "./CallProgress";

/** @param {{ state: "called" | "waiting" | "expired" }} props */
const QueueEntryCard = ({ entry, state, position, waitedMinutes, onAdmit, onRemove }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const name = entry.guestName || t("night.unnamedGuest");
  const isCalled = state === "called";
  const details = [
    t("common.guestCount", { count: entry.guestCount }),
    state !== "expired" && t("adminQueue.waited", { duration: formatWait(waitedMinutes, t) }),
  ];

  return (
    <Surface testID={`queue-entry-${entry.id}`} style={[styles.card, isCalled && styles.called]}>
      <View style={styles.top}>
        {state === "waiting" ? (
          <View style={styles.position}>
            <AppText variant="figureSmall" allowFontScaling={false}>
              {position}
            </AppText>
          </View>
        ) : (
          <IconDisc icon={isCalled ? BellRing : TimerOff} tone={isCalled ? "success" : "warning"} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="small" color="textMuted">
            {details.filter(Boolean).join(" · ")}
          </AppText>
          {!entry.userId && (
            <AppText variant="small" color="warning">
              {t("adminQueue.noApp")}
            </AppText>
          )}
        </View>
        <IconButton
          icon={X}
          variant="plain"
          label={t("adminQueue.removal.open", { name })}
          isDisabled={isOffline}
          onPress={() => onRemove(entry)}
          style={styles.removeButton}
        />
      </View>
      {isCalled && <CallProgress entry={entry} />}
      <PartyActionRow guestName={name} guestPhone={entry.guestPhone}>
        <PartyActionButton
          label={t("adminQueue.admit")}
          variant={isCalled ? "primary" : "secondary"}
          onPress={() => onAdmit(entry)}
        />
        {/* The key keeps a request in progress from following a recycled cell to another party. */}
        {!isCalled && (
          <CallButton
            key={entry.id}
            queueEntryId={entry.id}
            label={state === "expired" ? t("adminQueue.callAgain") : t("adminQueue.call")}
            variant={state === "waiting" && position === 1 ? "primary" : "secondary"}
          />
        )}
      </PartyActionRow>
    </Surface>
  );
};

export default memo(QueueEntryCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  called: { borderColor: colors.success },
  top: { flexDirection: "row", gap: spacing.md },
  position: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1, justifyContent: "center" },
  removeButton: { marginTop: -spacing.sm, marginHorizontal: -spacing.md },
});
