import * as v from "valibot";
import { cardNumberSchema } from "@khazri/domain/memberSchemas";

/** A blank number becomes null, for which the server generates one. */
const cardNumberFormSchema = v.object({
  cardNumber: v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(cardNumberSchema),
  ),
});

export default cardNumberFormSchema;
