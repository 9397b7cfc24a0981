import { clampOffset, getZoomedOffset } from "./planGeometry";

test.each([
  [40, 0],
  [-120, -120],
  [-500, -350],
])("content of 700 in a viewport of 350 clamps offset %i to %i", (offset, expectedOffset) => {
  expect(clampOffset(offset, 700, 350)).toBe(expectedOffset);
});

test("content smaller than the viewport is centred", () => {
  expect(clampOffset(-30, 100, 240)).toBe(70);
});

test("zooming keeps the content under the focal point", () => {
  expect(getZoomedOffset(-50, 100, 2)).toBe(-200);
});
