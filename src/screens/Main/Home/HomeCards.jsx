import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import CardCarousel from "@components/card/CardCarousel";
import MemberCardSkeleton from "@components/card/MemberCardSkeleton";
import NoCardPlaceholder from "@components/card/NoCardPlaceholder";
import useCardOwner from "@components/card/useCardOwner";
import ResourceView from "@components/ResourceView";
import useAdapters from "@hooks/useAdapters";
import useResource from "@hooks/useResource";
import routeNames from "@navigation/routeNames";
import { selectIsAdmin } from "@redux/selectors";

const MIN_WALLET_CARD_COUNT = 2;

const HomeCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const isAdmin = useSelector(selectIsAdmin);
  const memberCards = useResource("memberCards");
  const owner = useCardOwner();

  // Most staff have no card, so they get neither its skeleton nor its placeholder.
  if (isAdmin && !memberCards.data?.length) {
    return null;
  }

  const walletAction = {
    label: t("home.openWallet"),
    run: () => {
      haptics.trigger("impact");
      navigation.navigate(routeNames.wallet);
    },
  };

  return (
    <ResourceView resources={[memberCards]} skeleton={<MemberCardSkeleton />} isCompact>
      {(cards) =>
        cards.length === 0 ? (
          <NoCardPlaceholder />
        ) : (
          <CardCarousel
            cards={cards}
            owner={owner}
            longPressAction={cards.length >= MIN_WALLET_CARD_COUNT ? walletAction : undefined}
          />
        )
      }
    </ResourceView>
  );
};

export default HomeCards;
