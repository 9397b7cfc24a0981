import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { finalizeRequest } from "../core/commitOnce.js";

/** Gives the final outcome of a top-up, charge or refund whose response was lost. */
export const resolveTransaction = {
  access: "admin",
  schema: v.object({ clientRequestId: idSchema }),
  handler: async ({ clientRequestId }, context) => ({
    isCommitted: await finalizeRequest(clientRequestId, context),
  }),
};
