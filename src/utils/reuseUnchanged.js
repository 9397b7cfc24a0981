import isEqual from "fast-deep-equal";

const isObject = (value) => typeof value === "object" && value !== null;

/**
 * Returns a value equal to `next` that keeps the identity of each part of `previous` that did not
 * change, so that memoized rows skip rendering. Array items are matched by `id`, else by index.
 */
const reuseUnchanged = (previous, next) => {
  if (isEqual(previous, next)) {
    return previous;
  }
  if (Array.isArray(previous) && Array.isArray(next)) {
    const previousById = new Map(previous.map((item) => [item?.id, item]));
    return next.map((item, index) => {
      const previousItem = item?.id ? previousById.get(item.id) : previous[index];
      return isEqual(previousItem, item) ? previousItem : item;
    });
  }
  if (isObject(previous) && isObject(next) && !Array.isArray(next)) {
    return Object.fromEntries(
      Object.entries(next).map(([key, value]) => [key, reuseUnchanged(previous[key], value)]),
    );
  }
  return next;
};

export default reuseUnchanged;
