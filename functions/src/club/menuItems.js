import { menuItemSchema } from "@khazri/domain/clubSchemas";
import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { addAuditEvent } from "../core/audit.js";
import { commitOnce } from "../core/commitOnce.js";
import { runConditionalBatch } from "../core/conflicts.js";
import { clubRefusals } from "./clubRefusals.js";
import { addChangedFields } from "./addChangedFields.js";

const updateMenuItem = (context, menuItemId, fields) =>
  runConditionalBatch(context, async (batch) => {
    const snapshot = await context.database.doc(`menuItems/${menuItemId}`).get();
    if (!snapshot.exists) {
      throw clubRefusals.menuItemNotFound({ menuItemId });
    }
    const subjectLabel = fields.name ?? snapshot.get("name");
    addChangedFields(batch, context, snapshot, { fields, subjectLabel });
  });

const addMenuItem = async (batch, context, fields) => {
  const menuItems = context.database.collection("menuItems");
  const [lastItem] = (await menuItems.orderBy("sortOrder", "desc").limit(1).get()).docs;
  const reference = menuItems.doc();
  const sortOrder = lastItem ? lastItem.get("sortOrder") + 1 : 0;
  batch.create(reference, { translations: {}, ...fields, sortOrder });
  addAuditEvent(batch, context, { subjectId: reference.id, subjectLabel: fields.name });
  return { menuItemId: reference.id };
};

export const saveMenuItem = {
  access: "manager",
  schema: v.pipe(
    v.object({
      menuItemId: v.nullish(idSchema),
      clientRequestId: v.nullish(idSchema),
      ...menuItemSchema.entries,
    }),
    v.check(({ menuItemId, clientRequestId }) => Boolean(menuItemId ?? clientRequestId)),
  ),
  handler: async (input, context) => {
    const { menuItemId, name, category, icon, price, available, translations } = input;
    const fields = {
      name,
      category,
      icon,
      price,
      available,
      ...(translations && { translations }),
    };
    if (!menuItemId) {
      return commitOnce(input, context, (batch) => addMenuItem(batch, context, fields));
    }
    await updateMenuItem(context, menuItemId, fields);
    return { menuItemId };
  },
};

export const setMenuItemAvailability = {
  access: "admin",
  schema: v.object({ menuItemId: idSchema, available: v.boolean() }),
  handler: ({ menuItemId, available }, context) =>
    updateMenuItem(context, menuItemId, { available }),
};
