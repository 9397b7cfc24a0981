import { retryOnConflict } from "./conflicts.js";

const buildError = (code, message = "The commit failed.") =>
  Object.assign(new Error(message), { code });

describe("retryOnConflict", () => {
  it("runs the attempt again after a write conflict", async () => {
    const attempt = jest.fn().mockRejectedValueOnce(buildError(6)).mockResolvedValue("committed");
    expect(await retryOnConflict(attempt)).toBe("committed");
  });

  it.each([buildError(14), buildError(9, "The query requires an index.")])(
    "rethrows code $code: $message",
    async (error) => {
      await expect(retryOnConflict(() => Promise.reject(error))).rejects.toBe(error);
    },
  );

  it("refuses with concurrentChange when every attempt conflicts", async () => {
    await expect(retryOnConflict(() => Promise.reject(buildError(9)))).rejects.toMatchObject({
      errorCode: "concurrentChange",
    });
  });
});
