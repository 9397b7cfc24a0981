import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { LANGUAGES } from "@khazri/domain/languages";
import spacing from "@assets/spacing";
import AdminBadge from "@components/AdminBadge";
import IdentitySkeleton from "@components/member/IdentitySkeleton";
import OfflineTag from "@components/OfflineTag";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import SectionHeader from "@components/SectionHeader";
import SegmentedControl from "@components/SegmentedControl";
import Surface from "@components/Surface";
import TabHeader from "@components/TabHeader";
import useResource from "@hooks/useResource";
import LANGUAGE_NAMES from "@i18n/languageNames";
import { selectIsAdmin } from "@redux/selectors";
import { chooseLanguage } from "@redux/thunks/preferenceThunks";
import AccountActions from "./AccountActions";
import ClubLinks from "./ClubLinks";
import NotificationSetting from "./NotificationSetting";
import ProfileCard from "./ProfileCard";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const Profile = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isAdmin = useSelector(selectIsAdmin);
  const profileResource = useResource("profile");

  const tags = (
    <>
      <OfflineTag />
      {isAdmin && <AdminBadge />}
    </>
  );

  return (
    <Screen
      glow
      header={<TabHeader title={t("common.tabs.profile")} right={tags} />}
      contentStyle={styles.content}
    >
      <ResourceView
        resources={[profileResource]}
        isCompact
        skeleton={
          <Surface accessible role="progressbar" aria-label={t("ui.loading")}>
            <IdentitySkeleton avatarSize={76} />
          </Surface>
        }
      >
        {(profile) =>
          profile && (
            <>
              <ProfileCard profile={profile} />
              <NotificationSetting />
            </>
          )
        }
      </ResourceView>
      <View>
        <SectionHeader variant="overline" title={t("profile.language")} />
        <SegmentedControl
          label={t("profile.language")}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={(language) => dispatch(chooseLanguage(language))}
        />
      </View>
      <ClubLinks />
      <AccountActions />
    </Screen>
  );
};

export default Profile;

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
