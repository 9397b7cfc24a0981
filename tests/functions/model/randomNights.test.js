import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@khazri/domain/businessDate";
import fc from "fast-check";
import { sweepNight } from "../../../functions/src/sweep/sweepNight.js";
import { writeDocuments } from "../support/clubFixture.js";
import { createTestServer, getErrorCode } from "../support/createTestServer.js";
import { CARD_ACTIONS } from "./cardActions.js";
import { applySweep, createModel, GUESTS } from "./clubModel.js";
import { assertInvariants, assertStateMatchesModel, readStoredState } from "./invariants.js";
import { QUEUE_ACTIONS } from "./queueActions.js";
import { RESERVATION_ACTIONS } from "./reservationActions.js";

const SEED = 20270116;
const NIGHT_COUNT = 8;
const STEP_COUNT = 120;
const TIMEOUT_MS = 5 * MINUTE_MS;

const ACTIONS = { ...RESERVATION_ACTIONS, ...CARD_ACTIONS, ...QUEUE_ACTIONS };

/** Every other action has the weight 1. */
const ACTION_WEIGHTS = {
  createReservation: 5,
  checkInReservation: 2,
  confirmReservation: 2,
  joinQueue: 2,
  topUpCard: 2,
  sweepNight: 2,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...[...Object.keys(ACTIONS), "sweepNight"].map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  choices: fc.array(fc.nat(839), { minLength: 4, maxLength: 4 }),
  isReplayed: fc.boolean(),
});
const nightArbitrary = fc.noBias(
  fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
);

const createPicker = (choices) => {
  const remainingChoices = [...choices];
  return (items) => items[remainingChoices.shift() % items.length];
};

const runSweep = async (server, model, pick) => {
  model.now += pick([4, 11, 60, 130]) * MINUTE_MS;
  await sweepNight({ database: server.database, now: model.now });
  applySweep(model);
  return "accepted";
};

/** Resolves with "accepted", "skipped" or an error code; rejects on an internal error. */
const runStep = async (server, model, storedState, { actionName, choices, isReplayed }) => {
  const pick = createPicker(choices);
  if (actionName === "sweepNight") {
    return runSweep(server, model, pick);
  }
  const request = ACTIONS[actionName](model, pick);
  if (!request) {
    return "skipped";
  }
  const data = { clientRequestId: randomUUID(), ...request.data };
  const sendRequest = () =>
    server.callOperation(actionName, request.caller, data, { now: model.now });
  const pendingResponse = sendRequest();
  const outcome = await getErrorCode(pendingResponse);
  if (outcome === "accepted") {
    const response = await pendingResponse;
    request.applyResponse?.(response, storedState);
    if (isReplayed) {
      expect(await sendRequest()).toEqual(response);
    }
  }
  return outcome;
};

const runNight = async (server, steps, onOutcome) => {
  await writeDocuments(server.database, { users: GUESTS });
  const model = createModel();
  let previousState = await readStoredState(server);
  for (const step of steps) {
    const outcome = await runStep(server, model, previousState, step);
    onOutcome(step.actionName, outcome);
    const state = await readStoredState(server);
    if (outcome !== "accepted") {
      expect(state).toEqual(previousState);
    }
    assertInvariants(state, previousState);
    assertStateMatchesModel(state, model);
    previousState = state;
  }
};

test(
  "random nights keep every invariant and match the model after each step",
  async () => {
    const acceptedActionNames = new Set();
    const property = fc.asyncProperty(nightArbitrary, async (steps) => {
      const server = await createTestServer();
      const history = [];
      const recordOutcome = (actionName, outcome) => {
        history.push(`${actionName}: ${outcome}`);
        if (outcome === "accepted") {
          acceptedActionNames.add(actionName);
        }
      };
      try {
        await runNight(server, steps, recordOutcome);
      } catch (error) {
        error.message = `After ${history.length} steps, ending with\n${history.slice(-10).join("\n")}\n\n${error.message}`;
        throw error;
      } finally {
        await server.close();
      }
    });

    // Shrinking would replay hundreds of nights; the error names the last steps instead.
    await fc.assert(property, {
      seed: SEED,
      numRuns: NIGHT_COUNT,
      endOnFailure: true,
      includeErrorInReport: true,
    });

    // A generator that only produced refusals would pass every invariant.
    expect(acceptedActionNames).toEqual(new Set([...Object.keys(ACTIONS), "sweepNight"]));
  },
  TIMEOUT_MS,
);
