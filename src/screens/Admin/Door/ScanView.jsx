import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import ListRow from "@components/ListRow";
import OfflineNotice from "@components/OfflineNotice";
import Screen from "@components/Screen";
import Surface from "@components/Surface";
import CodeBar from "./CodeBar";
import DoorHeader from "./DoorHeader";
import { DOOR_OUTCOMES } from "./doorOutcomes";
import useRepeatedScanFilter from "./useRepeatedScanFilter";
import Viewfinder from "./Viewfinder";

const ScanView = ({ check, lastReservation }) => {
  const { t } = useTranslation();
  const registerScan = useRepeatedScanFilter();
  const { result, lastResult, isChecking } = check;

  const checkCode = (scannedCode) => {
    Keyboard.dismiss();
    check.checkIn({ scannedCode });
  };

  const handleScan = (code) => {
    // Another guest's code is left unregistered during a check, so that its next report counts.
    if (isChecking && code !== check.sentCode) {
      return;
    }
    const isNewCode = registerScan(code);
    if (isNewCode && code !== result?.request?.scannedCode) {
      checkCode(code);
    }
  };

  return (
    <Screen
      isScrollable={false}
      header={<DoorHeader />}
      footer={<CodeBar isBusy={isChecking} onSubmit={checkCode} />}
      contentStyle={styles.content}
    >
      <Viewfinder isChecking={isChecking} onScan={handleScan} />
      <OfflineNotice message={t("door.offline")} />
      {!result && lastReservation && (
        <Surface isList>
          <ListRow
            icon={DOOR_OUTCOMES[lastResult.outcome].icon}
            title={`${lastReservation.guestName} · ${lastReservation.tableLabel}`}
            subtitle={t("door.lastResult", { title: t(`door.titles.${lastResult.outcome}`) })}
            onPress={check.reopenResult}
          />
        </Surface>
      )}
    </Screen>
  );
};

export default ScanView;

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
