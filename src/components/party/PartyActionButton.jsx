import { StyleSheet } from "react-native";
import spacing from "@assets/spacing";
import useConnection from "@hooks/useConnection";
import Button from "../Button";

/** A Button for PartyActionRow. It is disabled offline. */
const PartyActionButton = (buttonProps) => {
  const { isOffline } = useConnection();
  return <Button size="small" isDisabled={isOffline} style={styles.button} {...buttonProps} />;
};

export default PartyActionButton;

const styles = StyleSheet.create({
  // The narrow padding lets two Russian labels share a row on a 320 pt screen.
  button: { flexGrow: 1, minWidth: "34%", maxWidth: "100%", paddingHorizontal: spacing.sm },
});
