import { act, renderHook } from "@testing-library/react-native";
import { rejectAsUnreachable, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import useServerAction from "./useServerAction";

/** Runs each request in turn and returns the number of distinct ids that were sent. */
const countRequestIds = async (respond, requests) => {
  const sendRequest = jest.fn(respond);
  const { result } = renderHook(() => useServerAction(sendRequest));
  for (const request of requests) {
    await act(() => result.current.run(request));
  }
  return new Set(sendRequest.mock.calls.map(([request]) => request.clientRequestId)).size;
};

test("reuses the id of a request whose outcome is unknown", async () => {
  expect(await countRequestIds(rejectAsUnreachable, [{ amount: 5 }, { amount: 5 }])).toBe(1);
});

test("uses a new id for a different request", async () => {
  expect(await countRequestIds(rejectAsUnreachable, [{ amount: 5 }, { amount: 6 }])).toBe(2);
});

test("uses a new id after a success", async () => {
  expect(await countRequestIds(async () => ({}), [{ amount: 5 }, { amount: 5 }])).toBe(2);
});

test("uses a new id after a refusal", async () => {
  const refuseRequest = () => rejectWithRefusal("cardBlocked", "Blocked.");
  expect(await countRequestIds(refuseRequest, [{ amount: 5 }, { amount: 5 }])).toBe(2);
});

test("ignores a second tap while the first is pending", async () => {
  const sendRequest = jest.fn(async () => ({}));
  const { result } = renderHook(() => useServerAction(sendRequest));
  await act(() => Promise.all([result.current.run(), result.current.run()]));
  expect(sendRequest).toHaveBeenCalledTimes(1);
});
