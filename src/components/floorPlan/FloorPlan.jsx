import { useState } from "react";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import colors from "@assets/colors";
import spacing, { radii } from "@assets/spacing";
import IconButton from "../IconButton";
import PlanFeatures from "./PlanFeatures";
import PlanTable from "./PlanTable";
import usePlanZoom from "./usePlanZoom";

const BORDER_WIDTH = 1;
/** Leaves room to zoom into a hall that is much wider than it is deep. */
const MIN_VIEWPORT_HEIGHT = 240;

/** The canvas is laid out in hall units and scaled as a whole, so zooming renders nothing. */
const FloorPlan = ({ hall, features, tableViews, onTablePress }) => {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  // A covered screen can measure 0, and the first frame has no measurement.
  const viewportWidth = measuredWidth || windowWidth - 2 * (spacing.gutter + BORDER_WIDTH);
  const viewportHeight = Math.max((viewportWidth * hall.height) / hall.width, MIN_VIEWPORT_HEIGHT);
  const { gesture, canvasStyle, isZoomed, resetZoom } = usePlanZoom({
    hallWidth: hall.width,
    hallHeight: hall.height,
    viewportWidth,
    viewportHeight,
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
          style={[styles.viewport, { height: viewportHeight }]}
        >
          <Animated.View
            style={[styles.canvas, { width: hall.width, height: hall.height }, canvasStyle]}
          >
            <PlanFeatures hall={hall} features={features} />
            {tableViews.map((tableView) => (
              <PlanTable key={tableView.table.id} {...tableView} onPress={onTablePress} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <IconButton
          icon={Minimize2}
          label={t("floor.resetZoom")}
          onPress={resetZoom}
          style={styles.resetButton}
        />
      )}
    </View>
  );
};

export default FloorPlan;

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  viewport: { overflow: "hidden" },
  canvas: { position: "absolute", top: 0, left: 0, transformOrigin: "left top" },
  resetButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
