import { formatLocation } from "./describeIssue.js";

/** Returns `{ value, path, location }` for each element of the list `parent.value[key]`. */
const listEntries = (parent, key) =>
  (parent.value[key] ?? []).map((value, index) => {
    const path = [...parent.path, { key }, { key: index, value }];
    return { value, path, location: formatLocation(path) };
  });

const findDuplicates = (entries, fieldName) =>
  entries.flatMap((entry) => {
    const text = entry.value[fieldName];
    const first = entries.find(
      ({ value }) => value[fieldName].toLowerCase() === text.toLowerCase(),
    );
    return first === entry
      ? []
      : [`${entry.location}.${fieldName}: "${text}" is already used by ${first.location}`];
  });

const findOutOfBounds = (entries, { width, height }) =>
  entries
    .filter(({ value: { x, y, w, h } }) => x + w > width || y + h > height)
    .map(
      ({ location, value: { x, y, w, h } }) =>
        `${location}: extends to ${x + w} × ${y + h}, outside the hall's ${width} × ${height}`,
    );

/** Compares bounding boxes, for round tables too, because those are the touch targets. */
const areOverlapping = (first, second) =>
  first.x < second.x + second.w &&
  second.x < first.x + first.w &&
  first.y < second.y + second.h &&
  second.y < first.y + first.h;

const findOverlaps = (tables) =>
  tables.flatMap((table, index) =>
    tables
      .slice(0, index)
      .filter((earlierTable) => areOverlapping(table.value, earlierTable.value))
      .map((earlierTable) => `${table.location}: overlaps table ${earlierTable.value.id}`),
  );

const findLayoutProblems = (hall) => {
  const tables = listEntries(hall, "tables");
  return [
    ...findOutOfBounds([...tables, ...listEntries(hall, "features")], hall.value),
    ...findOverlaps(tables),
  ];
};

/** Returns one line per problem that spans several values of a schema-valid `club`. */
export const findConsistencyProblems = (club) => {
  const root = { value: club, path: [] };
  const halls = listEntries(root, "halls");
  const tables = halls.flatMap((hall) => listEntries(hall, "tables"));
  const features = halls.flatMap((hall) => listEntries(hall, "features"));
  const categories = listEntries(root, "menu");
  const menuItems = categories.flatMap((category) => listEntries(category, "items"));
  return [
    ...[halls, tables, features, menuItems].flatMap((entries) => findDuplicates(entries, "id")),
    ...findDuplicates(tables, "label"),
    ...findDuplicates(categories, "name"),
    ...halls.flatMap(findLayoutProblems),
  ];
};
