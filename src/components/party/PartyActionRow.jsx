import { Children } from "react";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import spacing from "@assets/spacing";
import { callPhone } from "@utils/externalLinks";
import Button from "../Button";
import IconButton from "../IconButton";

/** A button that phones the guest, then `children` (PartyActionButton) across the rest. */
const PartyActionRow = ({ guestName, guestPhone, children }) => {
  const { t } = useTranslation();
  const dialGuest = () => callPhone(guestPhone);

  if (Children.toArray(children).length === 0) {
    return guestPhone ? (
      <Button
        icon={Phone}
        label={formatPhone(guestPhone)}
        variant="secondary"
        size="small"
        onPress={dialGuest}
      />
    ) : null;
  }
  return (
    <View style={styles.row}>
      {Boolean(guestPhone) && (
        <IconButton
          icon={Phone}
          label={t("night.phoneGuest", { name: guestName })}
          onPress={dialGuest}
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
