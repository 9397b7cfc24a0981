import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import useItemLayouts from "./useItemLayouts";

/**
 * Keeps the item with `selectedKey` in the middle of a horizontal ScrollView. Returns the
 * ScrollView's props, and a factory of onLayout handlers for its items.
 */
const useCenteredItem = (selectedKey) => {
  const ref = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [layouts, createLayoutHandler] = useItemLayouts();
  const [rowWidth, setRowWidth] = useState(0);
  const { x = 0, width = 0 } = layouts[selectedKey] ?? {};
  const offset = rowWidth > 0 ? Math.max(x + (width - rowWidth) / 2, 0) : 0;

  useEffect(() => {
    ref.current.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  const onLayout = (event) => setRowWidth(event.nativeEvent.layout.width);
  return [{ ref, onLayout }, createLayoutHandler];
};

export default useCenteredItem;
