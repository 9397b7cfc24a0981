import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import { findCardNumber } from "@components/card/cardLists";
import TransactionRow from "@components/card/TransactionRow";
import ListSkeleton from "@components/ListSkeleton";
import Notice from "@components/Notice";
import ResourceView from "@components/ResourceView";
import SectionHeader from "@components/SectionHeader";
import useFilteredResource from "@hooks/useFilteredResource";
import routeNames from "@navigation/routeNames";

const ROW_COUNT = 3;

/** The newest transactions of `openCard`, or of all `cards` when it is undefined. */
const LatestTransactions = ({ cards, openCard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardId = openCard?.id;
  const transactions = useFilteredResource("transactions", { cardId });

  const renderRow = (transaction) => (
    <TransactionRow
      key={transaction.id}
      transaction={transaction}
      cardNumber={openCard ? undefined : findCardNumber(cards, transaction.cardId)}
    />
  );

  return (
    <View style={styles.panel}>
      {openCard?.blocked && (
        <Notice
          isBoxed
          tone="warning"
          icon={Lock}
          message={t("cards.blockedMessage")}
          style={styles.notice}
        />
      )}
      <SectionHeader
        title={t("cards.latest")}
        actionLabel={t("cards.allHistory")}
        onAction={() => navigation.navigate(routeNames.history, { cardId })}
      />
      <ResourceView
        resources={[transactions]}
        skeleton={<ListSkeleton rowCount={ROW_COUNT} />}
        isCompact
      >
        {(rows) =>
          rows.length === 0 ? (
            <Notice message={t("cards.noTransactions")} />
          ) : (
            rows.slice(0, ROW_COUNT).map(renderRow)
          )
        }
      </ResourceView>
    </View>
  );
};

export default LatestTransactions;

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.sm, paddingBottom: spacing.gutter },
  notice: { marginTop: spacing.sm },
});
