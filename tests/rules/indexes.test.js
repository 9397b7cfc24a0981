import { buildQuery } from "@api/firestoreReads";
import resourceDefinitions from "@redux/resourceDefinitions";
import { sweepNight } from "../../functions/src/sweep/sweepNight.js";
import { fieldOverrides, indexes } from "../../firestore.indexes.json";

// The emulator enforces no index, so the queries are recorded and compared with the index file. Of
// the server's, only the sweep's filter and sort together; the others have only equality filters.

jest.mock("firebase/firestore", () => ({
  where: (fieldPath, operator) => ({ fieldPath, operator }),
  orderBy: (fieldPath, direction = "asc") => ({ fieldPath, direction }),
  limit: () => ({}),
}));
jest.mock("@api/firestoreReads", () => ({
  buildQuery: jest.fn(),
  fetchQuery: jest.fn(),
  watchDocument: jest.fn(),
  watchQuery: jest.fn(),
}));
jest.mock("@api/callFunction", () => jest.fn());
jest.mock("@api/startPolling", () => (fetchData) => fetchData());

const EQUALITY_OPERATORS = ["==", "in", "array-contains"];

/** Without and with every parameter that adds a filter. */
const PARAMETER_SETS = [{}, { cardId: "card", paidCardId: "card", searchToken: "le" }];

const recordAppQueries = () => {
  for (const { subscribe } of Object.values(resourceDefinitions)) {
    PARAMETER_SETS.forEach((parameters) => subscribe(parameters, {}));
  }
  return buildQuery.mock.calls.map(([collectionName, ...constraints]) => ({
    collectionName,
    constraints: constraints.filter(({ fieldPath }) => fieldPath),
  }));
};

const recordSweepQueries = async () => {
  const queries = [];
  const createQuery = (collectionName, constraints = []) => ({
    where: (fieldPath, operator) =>
      createQuery(collectionName, [...constraints, { fieldPath, operator }]),
    orderBy: (fieldPath, direction = "asc") =>
      createQuery(collectionName, [...constraints, { fieldPath, direction }]),
    select: () => createQuery(collectionName, constraints),
    limit: () => createQuery(collectionName, constraints),
    get: async () => {
      queries.push({ collectionName, constraints });
      return { docs: [], size: 0 };
    },
  });
  const database = {
    collection: createQuery,
    doc: () => ({ get: async () => ({ data: () => ({}) }) }),
    batch: () => ({ commit: async () => {} }),
  };
  await sweepNight({ database, now: Date.now() });
  return queries;
};

const listFieldPaths = ({ constraints }) => [
  ...new Set(constraints.map(({ fieldPath }) => fieldPath)),
];

/** Firestore merges single-field indexes for a query that has only equality filters. */
const needsCompositeIndex = (query) =>
  listFieldPaths(query).length > 1 &&
  query.constraints.some(({ operator }) => !EQUALITY_OPERATORS.includes(operator));

const describeRequiredIndex = (query) => {
  const describeField = (fieldPath) => {
    const constraints = query.constraints.filter(
      (constraint) => constraint.fieldPath === fieldPath,
    );
    if (constraints.some(({ operator }) => operator === "array-contains")) {
      return `${fieldPath} CONTAINS`;
    }
    return `${fieldPath} ${constraints.some(({ direction }) => direction === "desc") ? "DESCENDING" : "ASCENDING"}`;
  };
  return `${query.collectionName}: ${listFieldPaths(query).map(describeField).join(", ")}`;
};

const describeIndex = ({ collectionGroup, fields }) => {
  const fieldTexts = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup}: ${fieldTexts.join(", ")}`;
};

let queries;
beforeAll(async () => {
  queries = [...recordAppQueries(), ...(await recordSweepQueries())];
});

test("the composite indexes are exactly those that the queries need", () => {
  const requiredIndexes = new Set(queries.filter(needsCompositeIndex).map(describeRequiredIndex));

  expect(indexes.map(describeIndex).sort()).toEqual([...requiredIndexes].sort());
});

test("no query relies on the single-field index of an exempt field", () => {
  const exemptFields = fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  const queriedFields = queries
    .filter((query) => !needsCompositeIndex(query))
    .flatMap((query) =>
      listFieldPaths(query).map((fieldPath) => `${query.collectionName}.${fieldPath}`),
    );

  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});
