import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import spacing from "@assets/spacing";
import AppText from "@components/AppText";
import Notice from "@components/Notice";
import Screen from "@components/Screen";
import WindLines from "@components/WindLines";
import Wordmark from "@components/Wordmark";
import { selectSession } from "@redux/selectors";
import CachedEntryCodeButton from "./CachedEntryCodeButton";
import LanguageLinks from "./LanguageLinks";
import LoginForm from "./LoginForm";
import LoginHelp from "./LoginHelp";

const Login = () => {
  const { t } = useTranslation();
  const { endReason } = useSelector(selectSession);
  const hasSessionExpired = endReason === "revoked" || endReason === "lost";

  return (
    <Screen glow hasGutter={false}>
      <View style={styles.hero}>
        <WindLines opacity={0.16} />
        <Wordmark size={44} />
        <AppText color="textMuted" style={styles.tagline}>
          {t("auth.tagline")}
        </AppText>
      </View>
      <View style={styles.content}>
        {hasSessionExpired && <Notice isBoxed tone="warning" message={t("auth.sessionExpired")} />}
        <CachedEntryCodeButton />
        <LoginForm />
        <View>
          <LoginHelp />
          <LanguageLinks />
        </View>
      </View>
    </Screen>
  );
};

export default Login;

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 132,
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    overflow: "hidden",
  },
  tagline: { fontSize: 17 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
