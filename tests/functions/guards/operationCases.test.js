import * as deployedFunctions from "../../../functions/index.js";
import * as operations from "../../../functions/src/operations.js";
import { createNightServer, describeOutcome, LEAST_PRIVILEGED_CALLERS } from "./nightServer.js";
import { isAdminWrite, listOperationCases } from "./operationCases.js";

jest.mock("firebase-functions/logger");

const caseNames = listOperationCases().map(({ name }) => name);

test("the table has a row for every operation", () => {
  expect([...caseNames].sort()).toEqual(Object.keys(operations).sort());
});

test("every operation is deployed, beside the sweep", () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual([...caseNames, "runNightSweep"].sort());
});

describe.each(listOperationCases())("$name", ({ name, access, request, alternativeFields }) => {
  let server;
  let outcome;
  beforeAll(async () => {
    server = await createNightServer();
    const operationCase = listOperationCases(server.ids).find((row) => row.name === name);
    await server.database.recursiveDelete(server.database.collection("auditEvents"));
    outcome = await describeOutcome(
      server.callOperation(name, LEAST_PRIVILEGED_CALLERS[access], operationCase.request),
    );
  });
  afterAll(() => server.close());

  test("has every field of its schema in the table", () => {
    expect(Object.keys({ ...request, ...alternativeFields }).sort()).toEqual(
      Object.keys(operations[name].schema.entries).sort(),
    );
  });

  test(`accepts the table's request with ${access} access`, () => {
    expect(outcome).toBe("accepted");
  });

  test("records an audit event exactly if it is an admin's write", async () => {
    const actions = (await server.readCollection("auditEvents")).map(({ action }) => action);

    expect(actions).toEqual(isAdminWrite({ name, access }) ? [name] : []);
  });
});
