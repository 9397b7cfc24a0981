import { useContext, useState } from "react";
import { NavigationContext } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing, { sizes } from "@assets/spacing";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

/** @param {{ leading?: "back" | "close" | "none" }} props */
const ScreenHeader = ({ title, leading = "back", onBack, onTitlePress, right }) => {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const [rightWidth, setRightWidth] = useState(sizes.touchTarget);

  const titleText = (
    <AppText role="heading" variant="button" align="center" numberOfLines={2} style={styles.title}>
      {title}
    </AppText>
  );

  return (
    <View style={styles.header}>
      {leading === "none" ? (
        <View style={styles.side} />
      ) : (
        <IconButton
          icon={leading === "close" ? X : ChevronLeft}
          label={leading === "close" ? t("ui.close") : t("ui.back")}
          onPress={() => (onBack ? onBack() : navigation.goBack())}
        />
      )}
      {/* Balances a wide right slot to centre the title, and gives way to a long title. */}
      <View style={[styles.spacer, { flexBasis: rightWidth - sizes.touchTarget }]} />
      {onTitlePress ? (
        <Touchable label={title} onPress={onTitlePress} style={styles.center}>
          {titleText}
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      ) : (
        <View style={styles.center}>{titleText}</View>
      )}
      <View style={styles.side} onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  spacer: { flexShrink: 1000 },
  center: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
  side: {
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
});
