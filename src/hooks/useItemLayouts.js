import { useState } from "react";

/** Measures the items of a row. Returns their layouts by key, and a factory of onLayout handlers. */
const useItemLayouts = () => {
  const [layouts, setLayouts] = useState({});

  const createLayoutHandler = (key) => (event) => {
    const { x, width } = event.nativeEvent.layout;
    setLayouts((previousLayouts) => ({ ...previousLayouts, [key]: { x, width } }));
  };

  return [layouts, createLayoutHandler];
};

export default useItemLayouts;
