import compareLabels from "./compareLabels";

test("orders labels by letter, then by number", () => {
  expect(["T10", "S13", "T9", "S5"].sort(compareLabels)).toEqual(["S5", "S13", "T9", "T10"]);
});
