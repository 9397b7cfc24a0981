import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ListSkeleton from "@components/ListSkeleton";
import NextPageFooter from "@components/NextPageFooter";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import SearchField from "@components/SearchField";
import StateMessage from "@components/StateMessage";
import routeNames from "@navigation/routeNames";
import MemberRow from "./MemberRow";
import useMemberSearch from "./useMemberSearch";

const Members = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const search = useMemberSearch(query);

  const renderMember = ({ item }) => <MemberRow member={item} searchToken={search.searchToken} />;

  const emptyState = (
    <StateMessage
      isCompact
      icon={UserRoundSearch}
      title={t("members.noMatchTitle")}
      message={t("members.noMatchMessage")}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("members.title")} right={<OfflineTag />} />}
      contentStyle={styles.content}
      footer={
        <BottomBar>
          <Button
            icon={UserRoundPlus}
            label={t("members.newMember")}
            onPress={() => navigation.navigate(routeNames.memberForm)}
          />
        </BottomBar>
      }
    >
      <SearchField value={query} onChangeText={setQuery} placeholder={t("members.search")} />
      <ResourceView resources={[search]} skeleton={<ListSkeleton rowCount={6} />}>
        {(members) => (
          <FlashList
            data={members}
            keyExtractor={(member) => member.id}
            renderItem={renderMember}
            ListEmptyComponent={search.hasMore ? null : emptyState}
            ListFooterComponent={<NextPageFooter status={search.nextPageStatus} />}
            onEndReached={search.loadMore}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          />
        )}
      </ResourceView>
    </Screen>
  );
};

export default Members;

const styles = StyleSheet.create({
  content: { gap: spacing.sm, overflow: "hidden" },
});
