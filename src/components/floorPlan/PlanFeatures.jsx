import { memo } from "react";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Disc3 from "lucide-react-native/icons/disc-3";
import DoorOpen from "lucide-react-native/icons/door-open";
import Martini from "lucide-react-native/icons/martini";
import { StyleSheet, View } from "react-native";
import colors, { withOpacity } from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import useFormatters from "@hooks/useFormatters";
import Icon from "../Icon";
import DanceFloor from "./DanceFloor";
import PlanText from "./PlanText";

const ICONS = { stairs: ChevronsUp, exit: DoorOpen, bar: Martini, stage: Disc3 };

const getFrame = ({ x, y, w, h }) => ({ left: x, top: y, width: w, height: h });

const VipZone = ({ feature, label }) => (
  <View style={[styles.vipZone, getFrame(feature)]}>
    <View style={styles.vipTitle}>
      <PlanText variant="overline" color="vip" style={styles.vipText}>
        {label}
      </PlanText>
    </View>
  </View>
);

const Passage = ({ feature, label }) => (
  <View style={[styles.passage, getFrame(feature)]}>
    <Icon icon={ICONS[feature.type]} size={18} color="textMuted" />
    <PlanText color="textMuted">{label}</PlanText>
  </View>
);

/** A bar or a stage. One that stands against the top or bottom wall is square on that side. */
const Fixture = ({ feature, hall, label }) => (
  <View
    style={[
      styles.fixture,
      getFrame(feature),
      feature.h > feature.w && styles.upright,
      feature.y === 0 && styles.againstTop,
      feature.y + feature.h === hall.height && styles.againstBottom,
    ]}
  >
    <Icon icon={ICONS[feature.type]} size={17} color="textMuted" />
    <PlanText color="textMuted" style={styles.fixtureText}>
      {label}
    </PlanText>
  </View>
);

/** In drawing order, lowest first. */
const COMPONENTS_BY_TYPE = {
  danceFloor: DanceFloor,
  vipZone: VipZone,
  stage: Fixture,
  bar: Fixture,
  stairs: Passage,
  exit: Passage,
};

const PlanFeatures = ({ hall, features }) => {
  const { translateField } = useFormatters();

  return Object.entries(COMPONENTS_BY_TYPE).flatMap(([type, Feature]) =>
    features
      .filter((feature) => feature.hallId === hall.id && feature.type === type)
      .map((feature) => (
        <Feature
          key={feature.id}
          feature={feature}
          hall={hall}
          label={translateField(feature, "label")}
        />
      )),
  );
};

export default memo(PlanFeatures);

const styles = StyleSheet.create({
  vipZone: {
    position: "absolute",
    alignItems: "center",
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: withOpacity(colors.vip, 0.55),
    backgroundColor: withOpacity(colors.vip, 0.05),
  },
  vipTitle: {
    marginTop: -9,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.sheet,
  },
  vipText: { fontSize: 10 },
  passage: { position: "absolute", alignItems: "center", justifyContent: "center", gap: 2 },
  fixture: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  fixtureText: { flexShrink: 1, fontSize: 12 },
  upright: { flexDirection: "column" },
  againstTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  againstBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
