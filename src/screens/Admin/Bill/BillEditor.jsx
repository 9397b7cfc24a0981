import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import MenuPicker from "@components/menu/MenuPicker";
import MenuSkeleton from "@components/menu/MenuSkeleton";
import OfflineNotice from "@components/OfflineNotice";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import SegmentedControl from "@components/SegmentedControl";
import useConnection from "@hooks/useConnection";
import useFormatters from "@hooks/useFormatters";
import useResource from "@hooks/useResource";
import BillHeader from "./BillHeader";
import BillLines from "./BillLines";
import FailedEditNotice from "./FailedEditNotice";

const BillEditor = ({ reservation, edits, draft, onComplete }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isOffline } = useConnection();
  const menuResource = useResource("menuItems");
  const [tab, setTab] = useState("bill");

  const draftItemCount = draft.lines.reduce((sum, { qty }) => sum + qty, 0);
  const getPrice = (menuItemId) =>
    menuResource.data.find(({ id }) => id === menuItemId)?.price ?? 0;
  const draftAmount = draft.lines.reduce(
    (sum, line) => sum + line.qty * getPrice(line.menuItemId),
    0,
  );

  const addDraft = () => {
    draft.addToBill();
    setTab("bill");
  };

  // Picked items come first on either tab, so that a bill is never completed without them.
  const footer =
    tab === "menu" || draftItemCount > 0 ? (
      <BottomBar
        title={formatMoney(draftAmount)}
        subtitle={t("menu.itemCount", { count: draftItemCount })}
      >
        <Button
          label={t("bill.addToBill")}
          isDisabled={isOffline || draftItemCount === 0}
          onPress={addDraft}
        />
      </BottomBar>
    ) : (
      <BottomBar
        title={formatMoney(reservation.total)}
        subtitle={edits.isSaving ? t("bill.saving") : t("bill.total")}
      >
        <Button
          label={t("bill.complete")}
          isDisabled={isOffline || edits.isSaving}
          onPress={onComplete}
        />
      </BottomBar>
    );

  return (
    <Screen
      isScrollable={false}
      header={<BillHeader reservation={reservation} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <SegmentedControl
        options={[
          { value: "bill", label: t("bill.title") },
          { value: "menu", label: t("bill.menu") },
        ]}
        value={tab}
        onChange={setTab}
      />
      <OfflineNotice />
      <FailedEditNotice edits={edits} />
      {tab === "bill" ? (
        <BillLines reservation={reservation} edits={edits} onOpenMenu={() => setTab("menu")} />
      ) : (
        <ResourceView resources={[menuResource]} skeleton={<MenuSkeleton />}>
          {(menuItems) => (
            <MenuPicker
              menuItems={menuItems}
              quantities={draft.quantities}
              onQuantityChange={draft.setQuantity}
            />
          )}
        </ResourceView>
      )}
    </Screen>
  );
};

export default BillEditor;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
