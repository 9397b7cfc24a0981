/* eslint-env browser */

/** Runs in the page. Returns the role, label and touch target of each visible control. */
const listControls = () => {
  const hasPointerCursor = (element) => getComputedStyle(element).cursor === "pointer";
  // react-native-web gives a pointer cursor, which children inherit, to whatever has `onPress`.
  const isControl = (element) =>
    element.matches("input, textarea, [role][aria-disabled]") ||
    (hasPointerCursor(element) && !hasPointerCursor(element.parentElement)) ||
    element.matches("[role=button], [role=link], [role=radio], [role=switch], [role=tab]");
  const isExposed = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");

  /** `hitSlop` has no DOM equivalent, so it is read from the components that render `element`. */
  const getHitSlop = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))]?.return;
    while (fiber && !(fiber.stateNode instanceof Element) && !fiber.memoizedProps?.hitSlop) {
      fiber = fiber.return;
    }
    const hitSlop = fiber?.memoizedProps?.hitSlop ?? 0;
    const getInset = (side) => (typeof hitSlop === "number" ? hitSlop : (hitSlop[side] ?? 0));
    return { x: getInset("left") + getInset("right"), y: getInset("top") + getInset("bottom") };
  };

  const describeControl = (element) => {
    const { width, height } = element.getBoundingClientRect();
    const hitSlop = getHitSlop(element);
    return {
      role: element.role ?? (element.matches("input, textarea") ? "textbox" : null),
      label: (element.ariaLabel ?? element.innerText).trim(),
      width: Math.round(width + hitSlop.x),
      height: Math.round(height + hitSlop.y),
    };
  };

  return [...document.body.querySelectorAll("*")]
    .filter((element) => isControl(element) && isExposed(element))
    .map(describeControl);
};

const MIN_TARGET_SIZE = 44;

const listDefects = ({ role, label, width, height }) =>
  [
    !role && "has no role",
    !label && "has no label",
    Math.min(width, height) < MIN_TARGET_SIZE && `is smaller than ${MIN_TARGET_SIZE} points`,
  ]
    .filter(Boolean)
    .map((defect) => `${role ?? "control"} "${label}" (${width} × ${height}) ${defect}`);

/** Returns a message for each missing role, missing label and small touch target on the screen. */
export const findControlDefects = async (page) =>
  (await page.evaluate(listControls)).flatMap(listDefects);
