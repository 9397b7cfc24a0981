import { awaitResponse, REQUEST_TIMEOUT_MS } from "./awaitResponse";

const getFailure = (sdkError) => awaitResponse(Promise.reject(sdkError)).catch((error) => error);

test("keeps the server's text of a refusal", async () => {
  const details = { errorCode: "tableTaken", detail: "T12 is taken." };
  expect(await getFailure({ code: "functions/already-exists", details })).toMatchObject({
    kind: "refused",
    errorCode: "tableTaken",
    detail: "T12 is taken.",
    isOutcomeUnknown: false,
  });
});

test("treats a dropped connection as an unknown outcome", async () => {
  expect(await getFailure({ code: "functions/internal" })).toMatchObject({
    kind: "unreachable",
    isOutcomeUnknown: true,
  });
});

test("treats a request that was sent without its token as unreachable", async () => {
  const details = { errorCode: "signInRequired", detail: "Sign in." };
  const error = await getFailure({ code: "functions/unauthenticated", details });
  expect(error.kind).toBe("unreachable");
});

test("gives up on a stalled request at the timeout", async () => {
  const failure = awaitResponse(new Promise(() => {})).catch((error) => error);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  expect((await failure).kind).toBe("unreachable");
});

test("gives up earlier with a shorter timeoutMs", async () => {
  const failure = awaitResponse(new Promise(() => {}), 6000).catch((error) => error);
  jest.advanceTimersByTime(6000);
  expect((await failure).kind).toBe("unreachable");
});
