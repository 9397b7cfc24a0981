import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import Button from "@components/Button";
import Notice from "@components/Notice";
import useConnection from "@hooks/useConnection";
import UnconfirmedNotice from "./UnconfirmedNotice";
import useUnconfirmedTransaction from "./useUnconfirmedTransaction";

/** Stays on the member's screen until the outcome of their unconfirmed transaction is checked. */
const UnconfirmedBanner = ({ userId }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { transaction, action, checkOutcome } = useUnconfirmedTransaction(userId);

  if (!transaction) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <UnconfirmedNotice transaction={transaction} />
      {Boolean(action.errorMessage) && <Notice tone="danger" message={action.errorMessage} />}
      <Button
        size="small"
        label={t("members.unconfirmed.check")}
        isBusy={action.isPending}
        isDisabled={isOffline}
        onPress={checkOutcome}
      />
    </View>
  );
};

export default UnconfirmedBanner;

const styles = StyleSheet.create({
  banner: { gap: spacing.sm },
});
