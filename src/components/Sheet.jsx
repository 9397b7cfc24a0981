import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "@assets/colors";
import motion from "@assets/motion";
import spacing, { radii } from "@assets/spacing";
import AppText from "./AppText";
import IconButton from "./IconButton";
import ToastHost from "./ToastHost";

/** It takes touches but never the focus, which belongs to the sheet's own controls. */
const Backdrop = ({ onPress }) => (
  <View
    onStartShouldSetResponder={() => true}
    onResponderRelease={onPress}
    style={styles.backdrop}
  />
);

/**
 * A bottom sheet. The backdrop, the close button and Android's back button call `onClose`.
 *
 * @param {object} props
 * @param {() => void} [props.onHidden] Called when the sheet has left the screen. iOS presents one
 *   modal at a time, so the next sheet or a system picker must open from here.
 */
const Sheet = ({
  isVisible,
  title,
  subtitle,
  footer,
  isDismissible = true,
  onClose,
  onHidden,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();

  const requestClose = () => {
    if (isDismissible) {
      onClose();
    }
  };

  // On iOS, onModalHide precedes the native dismissal, during which nothing else can be presented.
  const hiddenHandler = Platform.OS === "ios" ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      isVisible={isVisible}
      animationIn={isMotionReduced ? "fadeIn" : "slideInUp"}
      animationOut={isMotionReduced ? "fadeOut" : "slideOutDown"}
      animationInTiming={motion.slide.duration}
      animationOutTiming={motion.slide.duration}
      customBackdrop={<Backdrop onPress={requestClose} />}
      backdropOpacity={0.7}
      deviceHeight={frame.height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={requestClose}
      {...hiddenHandler}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // A second tap while the sheet slides out must not repeat its action.
        pointerEvents={isVisible ? "box-none" : "none"}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="small" color="textMuted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon={X}
              label={t("ui.close")}
              isDisabled={!isDismissible}
              onPress={requestClose}
            />
          </View>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* The app's own host draws under a modal. */}
      {isVisible && <ToastHost />}
    </Modal>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.black },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  body: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
