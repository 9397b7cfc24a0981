import { ApiError } from "@api/ApiError";
import callFunction from "@api/callFunction";

/**
 * Answers Cloud Function calls from `{ functionName: (request) => response }`.
 * Returns the same table of Jest mocks, for assertions.
 */
export const mockFunctions = (handlers) => {
  const mocks = Object.fromEntries(
    Object.entries(handlers).map(([functionName, handler]) => [functionName, jest.fn(handler)]),
  );
  callFunction.mockImplementation(async (functionName, request) => {
    if (!mocks[functionName]) {
      throw new Error(`Function ${functionName} has no mock.`);
    }
    return (await mocks[functionName](request && JSON.parse(JSON.stringify(request)))) ?? {};
  });
  return mocks;
};

export const rejectWithRefusal = (errorCode, detail, data) =>
  Promise.reject(new ApiError({ kind: "refused", message: errorCode, errorCode, detail, data }));

export const rejectAsUnreachable = () =>
  Promise.reject(new ApiError({ kind: "unreachable", message: "No response." }));
