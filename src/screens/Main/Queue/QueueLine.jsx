import DoorOpen from "lucide-react-native/icons/door-open";
import Plus from "lucide-react-native/icons/plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import IconDisc from "@components/IconDisc";

const DISC_SIZE = 44;
/** With the door and the free position, this many discs fit a screen 320 wide. */
const MAX_PARTY_DISC_COUNT = 3;

/** Pictures the door, the parties that wait, and the position that the guest would take. */
const QueueLine = ({ waitingCount }) => {
  const iconCount = waitingCount > MAX_PARTY_DISC_COUNT ? MAX_PARTY_DISC_COUNT - 1 : waitingCount;

  return (
    <View aria-hidden style={styles.line}>
      <View style={[styles.disc, styles.door]}>
        <Icon icon={DoorOpen} color="textInverse" />
      </View>
      {Array.from({ length: iconCount }, (_, index) => (
        <IconDisc key={index} icon={UsersRound} size={DISC_SIZE} />
      ))}
      {waitingCount > iconCount && (
        <View style={[styles.disc, styles.overflow]}>
          <AppText variant="smallStrong" allowFontScaling={false}>
            +{waitingCount - iconCount}
          </AppText>
        </View>
      )}
      <View style={[styles.disc, styles.vacant]}>
        <Icon icon={Plus} color="accent" />
      </View>
    </View>
  );
};

export default QueueLine;

const styles = StyleSheet.create({
  line: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  door: { backgroundColor: colors.accent },
  overflow: { backgroundColor: colors.surfaceRaised },
  vacant: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.accent },
});
