import { MAX_PHOTO_BYTES } from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import { getPhotoReference } from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";
import { recordAttempt } from "./throttle.js";

const MAX_UPLOAD_COUNT = 10;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const setProfilePhoto = {
  access: "member",
  schema: v.object({ photoBase64: v.string() }),
  handler: async ({ photoBase64 }, context) => {
    const { database, caller, now } = context;
    const photo = Buffer.from(photoBase64, "base64");
    if (photo.length > MAX_PHOTO_BYTES) {
      throw accountRefusals.photoTooLarge({ byteCount: photo.length });
    }
    if (!photo.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
      throw accountRefusals.photoNotJpeg();
    }
    await recordAttempt(context, [{ subject: `photo:${caller.id}`, limit: MAX_UPLOAD_COUNT }]);
    await getPhotoReference(database, caller.id).set({
      photoUrl: `data:image/jpeg;base64,${photo.toString("base64")}`,
      updatedAt: new Date(now),
    });
  },
};

export const removeProfilePhoto = {
  access: "member",
  schema: v.object({}),
  handler: async (_input, { database, caller }) => {
    await getPhotoReference(database, caller.id).delete();
  },
};
