import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClockTime } from "@khazri/domain/businessDate";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Button from "@components/Button";
import QueueRing from "@components/queue/QueueRing";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";
import CenteredSection from "./CenteredSection";
import QueueLayout from "./QueueLayout";

const ClosedState = ({ view: { nextOpensAt } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline } = useConnection();
  const { weekday, day, month } = useFormatters().getTimeParts(nextOpensAt);

  const reserveButton = (
    <Button
      label={t("queue.reserve")}
      isDisabled={isOffline}
      onPress={() => navigation.navigate(routeNames.wizard)}
    />
  );

  return (
    <QueueLayout actions={reserveButton}>
      <CenteredSection>
        <QueueRing progress={0}>
          <AppText variant="overline" color="textMuted">
            {t("queue.closed.opens")}
          </AppText>
          <AppText variant="clock" allowFontScaling={false}>
            {formatClockTime(nextOpensAt)}
          </AppText>
          <AppText color="accent">{`${weekday} ${day} ${month}`}</AppText>
        </QueueRing>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" align="center">
            {t("queue.closed.title")}
          </AppText>
          <AppText color="textMuted" align="center">
            {t("queue.closed.message")}
          </AppText>
        </View>
      </CenteredSection>
    </QueueLayout>
  );
};

export default ClosedState;

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
