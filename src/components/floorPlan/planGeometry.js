/** Keeps content that is larger than the viewport over all of it, and centres smaller content. */
export const clampOffset = (offset, contentSize, viewportSize) => {
  "worklet";
  const freeSpace = viewportSize - contentSize;
  return freeSpace >= 0 ? freeSpace / 2 : Math.min(Math.max(offset, freeSpace), 0);
};

/** Returns the offset that keeps the content under `focalPoint` still while its scale changes. */
export const getZoomedOffset = (offset, focalPoint, scaleRatio) => {
  "worklet";
  return focalPoint - (focalPoint - offset) * scaleRatio;
};
