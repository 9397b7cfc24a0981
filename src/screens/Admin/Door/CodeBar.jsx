import { useState } from "react";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ENTRY_CODE_LENGTH, normalizeTypedCode } from "@khazri/domain/entryCode";
import { sizes } from "@assets/spacing";
import BottomBar from "@components/BottomBar";
import IconButton from "@components/IconButton";
import TextField from "@components/TextField";

/** Fits a barcode's digits with spaces between their groups. */
const MAX_TYPED_LENGTH = 20;

const CodeBar = ({ isBusy, onSubmit }) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const code = normalizeTypedCode(text);
  const isComplete = code.length >= ENTRY_CODE_LENGTH;

  const submitCode = () => {
    if (isComplete && !isBusy) {
      onSubmit(code);
      setText("");
    }
  };

  return (
    <BottomBar isRow isPlain>
      <View style={styles.field}>
        <TextField
          aria-label={t("door.codeLabel")}
          placeholder={t("door.codePlaceholder")}
          icon={KeyboardIcon}
          value={text}
          maxLength={MAX_TYPED_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={setText}
          onSubmitEditing={submitCode}
        />
      </View>
      <IconButton
        icon={ArrowRight}
        variant="primary"
        size={sizes.control}
        label={t("door.checkCode")}
        isDisabled={!isComplete}
        isBusy={isBusy}
        onPress={submitCode}
      />
    </BottomBar>
  );
};

export default CodeBar;

const styles = StyleSheet.create({
  field: { flex: 1 },
});
