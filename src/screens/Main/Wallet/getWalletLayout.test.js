import { getWalletLayout } from "./getWalletLayout";

const calculateLayout = (overrides) =>
  getWalletLayout({
    cardCount: 3,
    openIndex: -1,
    cardHeight: 200,
    panelHeight: 250,
    viewportHeight: 700,
    bottomInset: 0,
    ...overrides,
  });

test("with no open card, the cards overlap above the panel", () => {
  expect(calculateLayout()).toEqual({ cardTops: [0, 76, 152], panelTop: 352, height: 700 });
});

test("an open card moves to the top and the others to the bottom edge", () => {
  expect(calculateLayout({ openIndex: 1 })).toEqual({
    cardTops: [512, 0, 588],
    panelTop: 200,
    height: 700,
  });
});

test("in a short viewport the stack stays below the panel and the content scrolls", () => {
  expect(calculateLayout({ openIndex: 0, viewportHeight: 480 })).toEqual({
    cardTops: [0, 450, 526],
    panelTop: 200,
    height: 638,
  });
});
