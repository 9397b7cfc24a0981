import { useState } from "react";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import motion from "@assets/motion";
import { clampOffset, getZoomedOffset } from "./planGeometry";

/** Points per hall unit at the closest zoom. */
const MAX_SCALE = 2.5;
const FITTED_VIEW = { zoom: 1, x: 0, y: 0 };

/**
 * Pinch and pan over a hall that at zoom 1 fills the viewport's width. Panning is on only while
 * zoomed in, so that a drag over the whole plan scrolls the page.
 */
const usePlanZoom = ({ hallWidth, hallHeight, viewportWidth, viewportHeight }) => {
  const [isZoomed, setIsZoomed] = useState(false);
  const view = useSharedValue(FITTED_VIEW);
  const fittedScale = viewportWidth / hallWidth;
  const maxZoom = Math.max(MAX_SCALE / fittedScale, 1);

  const clampView = ({ zoom, x, y }) => {
    "worklet";
    return {
      zoom,
      x: clampOffset(x, hallWidth * fittedScale * zoom, viewportWidth),
      y: clampOffset(y, hallHeight * fittedScale * zoom, viewportHeight),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      const { zoom, x, y } = clampView(view.value);
      const nextZoom = Math.min(Math.max(zoom * scaleChange, 1), maxZoom);
      view.value = clampView({
        zoom: nextZoom,
        x: getZoomedOffset(x, focalX, nextZoom / zoom),
        y: getZoomedOffset(y, focalY, nextZoom / zoom),
      });
    },
    onDeactivate: () => {
      "worklet";
      scheduleOnRN(setIsZoomed, view.value.zoom > 1);
    },
  });

  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      const { zoom, x, y } = view.value;
      view.value = clampView({ zoom, x: x + changeX, y: y + changeY });
    },
  });

  const canvasStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = clampView(view.value);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: fittedScale * zoom }] };
  });

  const resetZoom = () => {
    view.value = withTiming(FITTED_VIEW, motion.slide);
    setIsZoomed(false);
  };

  return { gesture: useSimultaneousGestures(pinch, pan), canvasStyle, isZoomed, resetZoom };
};

export default usePlanZoom;
