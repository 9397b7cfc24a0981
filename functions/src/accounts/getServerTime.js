import * as v from "valibot";

export const getServerTime = {
  access: "anyone",
  schema: v.object({}),
  handler: async (_input, { now }) => ({ serverTime: new Date(now).toISOString() }),
};
