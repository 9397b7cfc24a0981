import { guest } from "../support/clubFixture.js";
import { getErrorCode, setUpTestServer } from "../support/createTestServer.js";

const server = setUpTestServer();

const buildJpeg = (byteCount) => Buffer.concat([Buffer.from("ffd8ffe0", "hex")], byteCount);

const setPhoto = (bytes) =>
  server.callOperation("setProfilePhoto", guest, { photoBase64: bytes.toString("base64") });

test("stores the photo as a data URI", async () => {
  await setPhoto(buildJpeg(6));

  expect((await server.readDocument("userPhotos/leyla")).photoUrl).toBe(
    "data:image/jpeg;base64,/9j/4AAA",
  );
});

test("stores a PNG with its own media type", async () => {
  await setPhoto(Buffer.from("89504e470d0a1a0a", "hex"));

  expect((await server.readDocument("userPhotos/leyla")).photoUrl).toBe(
    "data:image/png;base64,iVBORw0KGgo=",
  );
});

test.each([
  ["200 KiB", buildJpeg(204_800), "accepted"],
  ["one byte more", buildJpeg(204_801), "photoTooLarge"],
  ["a GIF", Buffer.from("GIF89a"), "photoFormatUnsupported"],
  ["no bytes", Buffer.alloc(0), "photoFormatUnsupported"],
])("checks a photo of %s", async (_case, bytes, expectedOutcome) => {
  expect(await getErrorCode(setPhoto(bytes))).toBe(expectedOutcome);
});

test("refuses the 11th photo within 15 minutes", async () => {
  for (let index = 0; index < 10; index += 1) {
    await setPhoto(buildJpeg(6));
  }

  expect(await getErrorCode(setPhoto(buildJpeg(6)))).toBe("tooManyAttempts");
});

test("removes the photo", async () => {
  await setPhoto(buildJpeg(6));

  await server.callOperation("removeProfilePhoto", guest);

  expect(await server.readDocument("userPhotos/leyla")).toBeNull();
});
