import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import TextField from "./TextField";

/** `placeholder` is also the accessible label. */
const SearchField = ({ value, onChangeText, placeholder, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      icon={Search}
      value={value}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      trailing={
        Boolean(value) && (
          <IconButton
            variant="plain"
            icon={X}
            label={t("ui.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
      {...fieldProps}
    />
  );
};

export default SearchField;
