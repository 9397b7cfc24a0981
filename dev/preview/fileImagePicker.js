/* eslint-env browser */

const MAX_SIDE_PIXELS = 512;
const JPEG_QUALITY = 0.7;

const selectFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    input.click();
  });

const encodeResizedJpeg = async (file) => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement("canvas"), {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
  canvas.getContext("2d").drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY).split(",")[1];
};

export const fileImagePicker = {
  pickPhoto: async () => {
    const file = await selectFile();
    return file ? encodeResizedJpeg(file) : null;
  },
};
