import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import AppText from "@components/AppText";
import ListSkeleton from "@components/ListSkeleton";
import ResourceView from "@components/ResourceView";
import SectionHeader from "@components/SectionHeader";
import StateMessage from "@components/StateMessage";
import { selectIsManager } from "@redux/selectors";

/** The title over the transaction rows, and the states in which there are none. */
const TransactionsHeader = ({ transactions }) => {
  const { t } = useTranslation();
  const isManager = useSelector(selectIsManager);

  const correctionHint = isManager && (
    <AppText variant="small" color="textMuted">
      {t("members.correctionHint")}
    </AppText>
  );

  return (
    <View>
      <SectionHeader title={t("members.transactions")} />
      <ResourceView resources={[transactions]} skeleton={<ListSkeleton rowCount={3} />} isCompact>
        {({ length }) =>
          length > 0 ? (
            correctionHint
          ) : (
            <StateMessage isCompact icon={ReceiptText} title={t("members.noTransactions")} />
          )
        }
      </ResourceView>
    </View>
  );
};

export default TransactionsHeader;
