import { useContext, useState } from "react";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "@assets/colors";
import spacing from "@assets/spacing";
import useBottomInset from "@hooks/useBottomInset";
import Glow from "./Glow";

/** Room under the focused field for its error or hint. */
const FIELD_CLEARANCE = 56;

/**
 * @param {object} props
 * @param {boolean | string} [props.glow] True for the brand's blue, or a key of colors.
 * @param {boolean} [props.isScrollable] False when the content is a list that scrolls itself.
 */
const Screen = ({
  header,
  footer,
  glow,
  isScrollable = true,
  hasGutter = true,
  isRefreshing = false,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const footerHeight = footer ? measuredFooterHeight : 0;
  const contentInset = footer ? 0 : bottomInset;
  const gutterStyle = hasGutter && styles.gutter;
  // The keyboard covers the tab bar and the home indicator, so the footer need not clear them.
  const keyboardOverlap = tabBarHeight + Math.max(bottomInset - spacing.md, 0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {glow && <Glow color={glow === true ? "glow" : glow} />}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          extraKeyboardSpace={-keyboardOverlap}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.accent}
                colors={[colors.accent]}
                progressBackgroundColor={colors.surfaceRaised}
              />
            )
          }
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            gutterStyle,
            { paddingBottom: contentInset + spacing.xl },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, gutterStyle, { paddingBottom: contentInset }, contentStyle]}>
          {children}
        </View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: keyboardOverlap }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
});
