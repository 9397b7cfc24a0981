import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useResource from "@hooks/useResource";
import HistoryList from "./HistoryList";
import HistorySkeleton from "./HistorySkeleton";

const History = ({ route }) => {
  const { t } = useTranslation();
  const memberCards = useResource("memberCards");

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={<ScreenHeader title={t("history.title")} right={<OfflineTag />} />}
    >
      <ResourceView resources={[memberCards]} skeleton={<HistorySkeleton />}>
        {(cards) => <HistoryList cards={cards} initialCardId={route.params?.cardId} />}
      </ResourceView>
    </Screen>
  );
};

export default History;

const styles = StyleSheet.create({
  // The list runs under the home indicator and adds the bottom inset itself.
  content: { paddingBottom: 0 },
});
