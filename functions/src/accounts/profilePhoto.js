import { MAX_PHOTO_BYTES } from "@khazri/domain/memberSchemas";
import * as v from "valibot";
import { getPhotoReference } from "./accountDocuments.js";
import { accountRefusals } from "./accountRefusals.js";
import { recordAttempt } from "./throttle.js";

const MAX_UPLOAD_COUNT = 10;
const PHOTO_FORMATS = [
  { mediaType: "image/jpeg", signature: Buffer.from("ffd8ff", "hex") },
  { mediaType: "image/png", signature: Buffer.from("89504e470d0a1a0a", "hex") },
];

const findPhotoFormat = (photo) =>
  PHOTO_FORMATS.find(({ signature }) => photo.subarray(0, signature.length).equals(signature));

export const setProfilePhoto = {
  access: "member",
  schema: v.object({ photoBase64: v.string() }),
  handler: async ({ photoBase64 }, context) => {
    const { database, caller, now } = context;
    const photo = Buffer.from(photoBase64, "base64");
    if (photo.length > MAX_PHOTO_BYTES) {
      throw accountRefusals.photoTooLarge({ byteCount: photo.length });
    }
    const format = findPhotoFormat(photo);
    if (!format) {
      throw accountRefusals.photoFormatUnsupported();
    }
    await recordAttempt(context, [{ subject: `photo:${caller.id}`, limit: MAX_UPLOAD_COUNT }]);
    await getPhotoReference(database, caller.id).set({
      photoUrl: `data:${format.mediaType};base64,${photo.toString("base64")}`,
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
