import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import OfflineTag from "@components/OfflineTag";
import Screen from "@components/Screen";
import TabHeader from "@components/TabHeader";
import Tag from "@components/Tag";
import useConnection from "@hooks/useConnection";

/** The screen of every queue phase. `actions` stay in view below the scrolling `children`. */
const QueueLayout = ({ glow = "glow", isLive = false, actions, children }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const liveTag = isLive && <Tag tone="success" icon={Radio} label={t("queue.live")} />;

  return (
    <Screen
      glow={glow}
      header={<TabHeader title={t("queue.title")} right={isOffline ? <OfflineTag /> : liveTag} />}
      footer={actions && <BottomBar isPlain>{actions}</BottomBar>}
      contentStyle={[styles.content, actions && styles.aboveActions]}
    >
      {children}
    </Screen>
  );
};

export default QueueLayout;

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  aboveActions: { paddingBottom: spacing.xs },
});
