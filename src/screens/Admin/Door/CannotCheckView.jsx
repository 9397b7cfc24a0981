import { useState } from "react";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import Notice from "@components/Notice";
import PartySummary from "@components/party/PartySummary";
import { searchReservations } from "@components/party/searchReservations";
import Screen from "@components/Screen";
import SearchField from "@components/SearchField";
import SectionHeader from "@components/SectionHeader";
import Surface from "@components/Surface";
import DoorHeader from "./DoorHeader";
import { DOOR_OUTCOMES } from "./doorOutcomes";
import ResultHeading from "./ResultHeading";

const matchesRequest = ({ id, qrToken, entryCode, barcode }, { reservationId, scannedCode }) =>
  id === reservationId || [qrToken, entryCode, barcode].filter(Boolean).includes(scannedCode);

const ListedParty = ({ reservation }) => (
  <Surface style={styles.party}>
    <PartySummary reservation={reservation} hasStatus>
      <AppText variant="mono" color="textMuted">
        {reservation.entryCode}
      </AppText>
    </PartySummary>
  </Surface>
);

/** @param {{ reservations?: object[] }} props Tonight's list as last loaded, if it ever was. */
const CannotCheckView = ({ check, reservations, onNext }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = (reservations ?? []).filter((item) => matchesRequest(item, check.result.request));

  const header = (
    <View style={styles.header}>
      <ResultHeading outcome="cannotCheck" subtitle={t("door.subtitles.cannotCheck")} isCompact />
      {matches.length > 0 && (
        <View testID="code-matches">
          <SectionHeader variant="overline" title={t("door.codeMatch")} />
          {matches.map((item) => (
            <ListedParty key={item.id} reservation={item} />
          ))}
        </View>
      )}
      {reservations ? (
        <View>
          <SectionHeader variant="overline" title={t("door.lastLoadedList")} />
          <SearchField value={query} placeholder={t("night.search")} onChangeText={setQuery} />
        </View>
      ) : (
        <Notice isBoxed message={t("door.noList")} />
      )}
    </View>
  );

  const footer = (
    <BottomBar>
      <ButtonRow>
        <Button label={t("door.nextGuest")} variant="secondary" onPress={() => onNext()} />
        <Button label={t("common.retry")} isBusy={check.isChecking} onPress={check.retryCheck} />
      </ButtonRow>
    </BottomBar>
  );

  return (
    <Screen
      isScrollable={false}
      glow={DOOR_OUTCOMES.cannotCheck.color}
      header={<DoorHeader />}
      footer={footer}
    >
      <FlashList
        data={searchReservations(reservations ?? [], query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ListedParty reservation={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={reservations && <Notice message={t("night.emptyTitles.search")} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
};

export default CannotCheckView;

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  party: { marginBottom: spacing.sm },
});
