/* eslint-env browser */
import { MESSAGE_GROUPS } from "./translations.mjs";

/** A translation key, an unfilled placeholder, or a value that was converted to text by mistake. */
const RAW_TEXT_PATTERN = new RegExp(
  `(?<![\\w@.])(${MESSAGE_GROUPS.join("|")})\\.[a-z]\\w+|\\{\\{|(?<!\\p{L})(undefined|NaN)(?!\\p{L})|\\[object `,
  "iu",
);

/** Runs in the page. Returns the visible text and the accessibility labels, line by line. */
const listTexts = () => [
  ...document.body.innerText.split("\n"),
  ...[...document.querySelectorAll("[aria-label], [placeholder]")].flatMap((element) => [
    element.ariaLabel ?? "",
    element.placeholder ?? "",
  ]),
];

/** Runs in the page. Returns a message for each text that is too wide for its container. */
const findOverflowingTexts = () => {
  const TOLERANCE_PX = 1.5;

  const getRects = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  const isTruncated = (style) =>
    style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none";

  /** The ancestors that must contain the text: those inside an ellipsis or a scroller need not. */
  const listContainers = (element) => {
    const style = element && getComputedStyle(element);
    if (!element || ["auto", "scroll"].includes(style.overflowX) || isTruncated(style)) {
      return [];
    }
    const hasBox = !["inline", "contents"].includes(style.display) && element.clientWidth > 0;
    return [...(hasBox ? [element] : []), ...listContainers(element.parentElement)];
  };

  const getOverflow = (rect, container) => {
    const { left, right } = container.getBoundingClientRect();
    return Math.max(left - rect.left, rect.right - right);
  };

  // A word that is wider than its box does not overflow: it wraps between two of its letters.
  const findDefect = (node) => {
    const containers = listContainers(node.parentElement);
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d₼]+/gu)) {
      const rects = getRects(node, index, index + word.length);
      if (containers.length > 0 && rects.length > 1) {
        return `"${node.data}" wraps inside the word "${word}"`;
      }
      const overflow = Math.max(
        ...rects.flatMap((rect) => containers.map((container) => getOverflow(rect, container))),
      );
      if (overflow > TOLERANCE_PX) {
        return `"${node.data}" overflows its container by ${Math.round(overflow)} px`;
      }
    }
    return null;
  };

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const defects = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) {
      defects.push(findDefect(node));
    }
  }
  return defects.filter(Boolean);
};

/** Returns a message for each overflowing or untranslated text on the screen. */
export const findTextDefects = async (page) => [
  ...(await page.evaluate(findOverflowingTexts)),
  ...(await page.evaluate(listTexts))
    .filter((text) => RAW_TEXT_PATTERN.test(text))
    .map((text) => `"${text}" is not translated or formatted`),
];
