import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { radii, sizes } from "@assets/spacing";
import MemberCardSkeleton from "@components/card/MemberCardSkeleton";
import IdentitySkeleton from "@components/member/IdentitySkeleton";
import MemberNotFound from "@components/member/MemberNotFound";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import Skeleton from "@components/Skeleton";
import useResource from "@hooks/useResource";
import MemberContent from "./MemberContent";

const MemberDetail = ({ route }) => {
  const { t } = useTranslation();
  const { userId, searchToken } = route.params;
  const memberResource = useResource("profile", { userId });
  const cardsResource = useResource("memberCards", { userId });

  const skeleton = (
    <View style={styles.skeleton}>
      <IdentitySkeleton avatarSize={64} />
      <Skeleton height={sizes.touchTarget} radius={radii.chip} />
      <MemberCardSkeleton />
    </View>
  );

  return (
    <Screen
      glow
      isScrollable={false}
      header={<ScreenHeader title={t("members.member")} right={<OfflineTag />} />}
    >
      <ResourceView resources={[memberResource, cardsResource]} skeleton={skeleton}>
        {(member, cards) =>
          member ? (
            <MemberContent member={member} cards={cards} searchToken={searchToken} />
          ) : (
            <MemberNotFound />
          )
        }
      </ResourceView>
    </Screen>
  );
};

export default MemberDetail;

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
