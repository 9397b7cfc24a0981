import { useState } from "react";
import WalletCards from "lucide-react-native/icons/wallet-cards";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import MemberCardSkeleton from "@components/card/MemberCardSkeleton";
import IconButton from "@components/IconButton";
import ListSkeleton from "@components/ListSkeleton";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import StateMessage from "@components/StateMessage";
import useResource from "@hooks/useResource";
import CardStack from "./CardStack";

const Wallet = () => {
  const { t } = useTranslation();
  const memberCards = useResource("memberCards");
  const [openCardId, setOpenCardId] = useState(null);

  const headerActions = (
    <>
      <OfflineTag />
      {openCardId !== null && (
        <IconButton
          icon={WalletCards}
          label={t("cards.showAll")}
          onPress={() => setOpenCardId(null)}
        />
      )}
    </>
  );

  const skeleton = (
    <View style={styles.skeleton}>
      <MemberCardSkeleton />
      <View aria-hidden>
        <ListSkeleton rowCount={3} />
      </View>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("cards.wallet")} leading="close" right={headerActions} />}
      contentStyle={styles.content}
    >
      <ResourceView resources={[memberCards]} skeleton={skeleton}>
        {(cards) =>
          cards.length === 0 ? (
            <StateMessage
              icon={WalletCards}
              title={t("cards.emptyTitle")}
              message={t("cards.emptyMessage")}
            />
          ) : (
            <CardStack cards={cards} openCardId={openCardId} onOpenCard={setOpenCardId} />
          )
        }
      </ResourceView>
    </Screen>
  );
};

export default Wallet;

const styles = StyleSheet.create({
  // The stack runs under the home indicator and adds the bottom inset itself.
  content: { paddingBottom: 0 },
  skeleton: { gap: spacing.xl },
});
