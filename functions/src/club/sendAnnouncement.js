import { announcementSchema } from "@khazri/domain/clubSchemas";
import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { addAuditEvent } from "../core/audit.js";
import { commitOnce } from "../core/commitOnce.js";

export const sendAnnouncement = {
  access: "manager",
  schema: v.object({ clientRequestId: idSchema, ...announcementSchema.entries }),
  handler: (input, context) =>
    commitOnce(input, context, (batch) => {
      const reference = context.database.collection("announcements").doc();
      batch.create(reference, {
        title: input.title,
        body: input.body,
        imageUrl: input.imageUrl ?? null,
        translations: input.translations ?? {},
        sentAt: new Date(context.now),
      });
      addAuditEvent(batch, context, { subjectId: reference.id, subjectLabel: input.title });
      return { announcementId: reference.id };
    }),
};
