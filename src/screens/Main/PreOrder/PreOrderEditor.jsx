import { useMemo, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import DiscardSheet from "@components/DiscardSheet";
import MenuPicker from "@components/menu/MenuPicker";
import MinimumSpendProgress from "@components/menu/MinimumSpendProgress";
import useOrderSummary from "@components/menu/useOrderSummary";
import Notice from "@components/Notice";
import OfflineNotice from "@components/OfflineNotice";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useConnection from "@hooks/useConnection";
import useDiscardGuard from "@hooks/useDiscardGuard";
import useFormatters from "@hooks/useFormatters";
import { presentToast } from "@utils/toast";
import ReviewSheet from "./ReviewSheet";
import usePreOrderDraft from "./usePreOrderDraft";

/** Returns ordered items that were deleted from the menu as sold-out items, so they can be removed. */
const listDeletedItems = (orderLines, menuItems, category) =>
  orderLines
    .filter(({ menuItemId }) => menuItemId && !menuItems.some(({ id }) => id === menuItemId))
    .map(({ menuItemId, name }) => ({ id: menuItemId, name, category, available: false }));

const PreOrderEditor = ({ reservation, menuItems }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { isOffline } = useConnection();
  const draft = usePreOrderDraft(reservation, menuItems);
  const guard = useDiscardGuard(draft.isChanged);
  const [isReviewing, setIsReviewing] = useState(false);

  const { subtotal, total } = draft.bill;
  const orderSummary = useOrderSummary(draft.bill);
  const listedItems = useMemo(
    () => [...menuItems, ...listDeletedItems(reservation.orderLines, menuItems, t("menu.offMenu"))],
    [menuItems, reservation.orderLines, t],
  );

  const leaveAfterSave = () => {
    guard.allowLeaving();
    navigation.goBack();
    presentToast({ message: t("reservation.preOrder.saved") });
  };

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("reservation.preOrder.title")} />}
      footer={
        <BottomBar
          title={orderSummary}
          subtitle={t("reservation.preOrder.total", { total: formatMoney(total) })}
        >
          <Button
            label={t("reservation.preOrder.review")}
            isDisabled={!draft.isChanged || draft.hasUnavailableItems || isOffline}
            onPress={() => setIsReviewing(true)}
          />
        </BottomBar>
      }
    >
      <MenuPicker
        menuItems={listedItems}
        quantities={draft.quantities}
        existingLines={reservation.orderLines}
        onQuantityChange={draft.setQuantity}
      />
      <View style={styles.summary}>
        {draft.hasUnavailableItems && (
          <Notice
            tone="warning"
            isBoxed
            message={t("reservation.preOrder.soldOut")}
            actionLabel={t("reservation.preOrder.removeSoldOut")}
            onAction={draft.revertUnavailableItems}
          />
        )}
        <OfflineNotice />
        <MinimumSpendProgress subtotal={subtotal} minSpend={reservation.minSpend} />
      </View>
      <ReviewSheet
        reservation={reservation}
        draft={draft}
        isVisible={isReviewing}
        onClose={() => setIsReviewing(false)}
        onSaved={leaveAfterSave}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
};

export default PreOrderEditor;

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.md },
});
