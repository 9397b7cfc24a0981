import { createRequiredTextSchema } from "@khazri/domain/fieldSchemas";
import * as logger from "firebase-functions/logger";
import * as v from "valibot";
import { recordAttempt } from "./throttle.js";

const MAX_STACK_LENGTH = 8000;
const MAX_REPORTS_PER_ADDRESS = 20;
const MAX_REPORTS = 300;

/** "at render (index.bundle:1:2)" or "render@index.bundle:1:2". */
const STACK_FRAME = /^\s+at \S|^[^\s@]*@\S+:\d+$/;

/** A stack starts with the error's message, which can quote a name or a phone. */
const keepStackFrames = (stack) =>
  stack
    .slice(0, MAX_STACK_LENGTH)
    .split("\n")
    .filter((line) => STACK_FRAME.test(line))
    .join("\n");

const stackSchema = v.pipe(v.nullish(v.string(), ""), v.transform(keepStackFrames));

export const reportCrash = {
  access: "anyone",
  schema: v.object({
    errorName: createRequiredTextSchema(100),
    stack: stackSchema,
    componentStack: stackSchema,
    platform: createRequiredTextSchema(20),
    isFatal: v.boolean(),
  }),
  handler: async (report, context) => {
    await recordAttempt(context, [
      { subject: "crashes", clientAddress: context.clientAddress, limit: MAX_REPORTS_PER_ADDRESS },
      { subject: "crashes", limit: MAX_REPORTS },
    ]);
    logger.write({ severity: "ERROR", message: `App crash: ${report.errorName}`, ...report });
  },
};
