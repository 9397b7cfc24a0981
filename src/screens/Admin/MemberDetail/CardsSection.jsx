import CreditCard from "lucide-react-native/icons/credit-card";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Martini from "lucide-react-native/icons/martini";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import CardCarousel from "@components/card/CardCarousel";
import StateMessage from "@components/StateMessage";
import useSheetState from "@hooks/useSheetState";
import { selectIsManager } from "@redux/selectors";
import BlockCardSheet from "./BlockCardSheet";
import CardAction from "./CardAction";
import ChargeSheet from "./ChargeSheet";
import IssueCardSheet from "./IssueCardSheet";
import ReplaceCardSheet from "./ReplaceCardSheet";
import TopUpSheet from "./TopUpSheet";

/** The actions apply to the card in view. */
const CardsSection = ({ member, cards, owner }) => {
  const { t } = useTranslation();
  const isManager = useSelector(selectIsManager);
  const [cardIndex, setCardIndex] = useState(0);
  const topUpSheet = useSheetState();
  const chargeSheet = useSheetState();
  const blockSheet = useSheetState();
  const replaceSheet = useSheetState();
  const issueSheet = useSheetState();
  const carouselRef = useRef(null);
  const laidOutCardCount = useRef(cards.length);
  const card = cards[cardIndex];

  const openIssueSheet = () => issueSheet.open({ member, cardCount: cards.length });

  // A new card is the last one, and the next top-up is meant for it.
  const scrollToNewCard = () => {
    if (cards.length > laidOutCardCount.current) {
      carouselRef.current.scrollToEnd();
    }
    laidOutCardCount.current = cards.length;
  };

  return (
    <>
      {card ? (
        <>
          <CardCarousel
            cards={cards}
            owner={owner}
            scrollRef={carouselRef}
            onIndexChange={setCardIndex}
            onContentSizeChange={scrollToNewCard}
          />
          <View style={styles.actions}>
            {isManager && !card.blocked && (
              <CardAction
                icon={Plus}
                tone="accent"
                label={t("members.topUp")}
                onPress={() => topUpSheet.open(card)}
              />
            )}
            {card.blocked ? (
              <CardAction
                icon={RefreshCw}
                tone="accent"
                label={t("members.replace")}
                onPress={() => replaceSheet.open(card)}
              />
            ) : (
              <CardAction
                icon={Martini}
                label={t("members.charge")}
                isDisabled={card.balance === 0}
                onPress={() => chargeSheet.open(card)}
              />
            )}
            <CardAction
              icon={card.blocked ? LockOpen : Lock}
              label={card.blocked ? t("members.unblock") : t("members.block")}
              onPress={() => blockSheet.open(card)}
            />
            <CardAction icon={CreditCard} label={t("members.newCard")} onPress={openIssueSheet} />
          </View>
        </>
      ) : (
        <StateMessage
          isCompact
          icon={CreditCard}
          title={t("members.noCards")}
          message={t("members.noCardsMessage")}
          actionLabel={t("members.newCard")}
          onAction={openIssueSheet}
        />
      )}
      {topUpSheet.subject && <TopUpSheet sheet={topUpSheet} member={member} />}
      {chargeSheet.subject && <ChargeSheet sheet={chargeSheet} member={member} />}
      {blockSheet.subject && <BlockCardSheet sheet={blockSheet} />}
      {replaceSheet.subject && <ReplaceCardSheet sheet={replaceSheet} />}
      {issueSheet.subject && <IssueCardSheet sheet={issueSheet} />}
    </>
  );
};

export default CardsSection;

const styles = StyleSheet.create({
  actions: { flexDirection: "row", justifyContent: "center" },
});
