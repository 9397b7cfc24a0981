import { Children } from "react";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import spacing from "@assets/spacing";
import { callPhone } from "@utils/externalLinks";
import IconButton from "../IconButton";

/** A button that phones the guest, then `children` (PartyActionButton) across the rest. */
const PartyActionRow = ({ guestName, guestPhone, children }) => {
  const { t } = useTranslation();

  if (!guestPhone && Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {Boolean(guestPhone) && (
        <IconButton
          icon={Phone}
          label={t("night.phoneGuest", { name: guestName })}
          onPress={() => callPhone(guestPhone)}
        />
      )}
      {children}
    </View>
  );
};

export default PartyActionRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
