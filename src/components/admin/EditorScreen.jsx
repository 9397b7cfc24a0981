import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import useConnection from "@hooks/useConnection";
import BottomBar from "../BottomBar";
import Button from "../Button";
import DiscardSheet from "../DiscardSheet";
import Notice from "../Notice";
import OfflineNotice from "../OfflineNotice";
import Screen from "../Screen";
import ScreenHeader from "../ScreenHeader";

/** A form's screen, with its submit button above the keyboard. `guard` is a useDiscardGuard. */
const EditorScreen = ({
  title,
  guard,
  error,
  submitLabel,
  isBusy,
  isSubmitDisabled = false,
  onSubmit,
  children,
}) => {
  const { isOffline } = useConnection();

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      contentStyle={styles.content}
      footer={
        <BottomBar>
          {Boolean(error) && <Notice tone="danger" isBoxed message={error} />}
          <OfflineNotice />
          <Button
            label={submitLabel}
            isBusy={isBusy}
            isDisabled={isSubmitDisabled || isOffline}
            onPress={() => onSubmit()}
          />
        </BottomBar>
      }
    >
      {children}
      <DiscardSheet guard={guard} />
    </Screen>
  );
};

export default EditorScreen;

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
