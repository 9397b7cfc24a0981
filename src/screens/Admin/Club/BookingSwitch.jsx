import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { isOpenAllDay } from "@khazri/domain/bookingRules";
import { formatOpeningHours } from "@khazri/domain/businessDate";
import { updateReservationSettings } from "@api/services/clubService";
import spacing, { sizes } from "@assets/spacing";
import AppText from "@components/AppText";
import Glow from "@components/Glow";
import Icon from "@components/Icon";
import ServerActionSheet from "@components/ServerActionSheet";
import Surface from "@components/Surface";
import Toggle from "@components/Toggle";
import WindLines from "@components/WindLines";
import useConnection from "@hooks/useConnection";
import useServerAction from "@hooks/useServerAction";
import { selectIsManager } from "@redux/selectors";
import { presentToast } from "@utils/toast";

const BookingSwitch = ({ settings }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const isManager = useSelector(selectIsManager);
  const switchOnAction = useServerAction(updateReservationSettings);
  const switchOffAction = useServerAction(updateReservationSettings);
  const [isAsking, setIsAsking] = useState(false);
  const isOn = settings.mobileReservationEnabled;
  const color = isOn ? "success" : "warning";
  const hoursText = isOpenAllDay(settings)
    ? t("club.bookingOnAllDay")
    : t("club.bookingOnDetail", { hours: formatOpeningHours(settings) });

  const switchOn = async () => {
    const { errorMessage } = await switchOnAction.run({ mobileReservationEnabled: true });
    if (errorMessage) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
  };

  const switchOff = async () => {
    if ((await switchOffAction.run({ mobileReservationEnabled: false })).isSuccess) {
      setIsAsking(false);
    }
  };

  return (
    <Surface style={styles.card}>
      <Glow color={color} opacity={0.22} height={160} originX="15%" />
      <WindLines color={color} opacity={0.14} />
      <View style={styles.row}>
        <AppText variant="overline" color={color} style={styles.label}>
          {t("club.booking")}
        </AppText>
        {isManager ? (
          <Toggle
            label={t("club.booking")}
            value={isOn}
            isDisabled={isOffline || switchOnAction.isPending}
            onChange={isOn ? () => setIsAsking(true) : switchOn}
          />
        ) : (
          <Icon icon={Lock} size={18} color="textMuted" />
        )}
      </View>
      <AppText aria-live="polite" variant="title">
        {isOn ? t("club.bookingOn") : t("club.bookingOff")}
      </AppText>
      <AppText variant="small" color="textMuted">
        {isOn ? hoursText : t("club.bookingOffDetail")}
      </AppText>
      <ServerActionSheet
        isVisible={isAsking}
        action={switchOffAction}
        title={t("club.switchOffTitle")}
        message={t("club.switchOffMessage")}
        confirmLabel={t("club.switchOff")}
        isDestructive
        onConfirm={switchOff}
        onClose={() => setIsAsking(false)}
      />
    </Surface>
  );
};

export default BookingSwitch;

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, overflow: "hidden" },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  label: { flex: 1 },
});
