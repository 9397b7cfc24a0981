import { launchImageLibrary } from "react-native-image-picker";

const MAXIMUM_SIDE_PIXELS = 384;

const PICKER_OPTIONS = {
  mediaType: "photo",
  includeBase64: true,
  maxWidth: MAXIMUM_SIDE_PIXELS,
  maxHeight: MAXIMUM_SIDE_PIXELS,
  quality: 0.7,
  // The library re-encodes HEIC as JPEG and keeps PNG. Only Android can filter by type; the server
  // refuses a GIF from iOS.
  assetRepresentationMode: "compatible",
  restrictMimeTypes: ["image/jpeg", "image/png", "image/heic", "image/heif"],
};

const createPickerError = (code, message) => Object.assign(new Error(message), { code });

const pickPhoto = async () => {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw createPickerError(
      errorCode === "permission" ? "permission" : "unavailable",
      `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
    );
  }
  const photoBase64 = assets?.[0]?.base64;
  if (!photoBase64) {
    throw createPickerError("unavailable", "launchImageLibrary returned no image data.");
  }
  return photoBase64;
};

const imagePicker = { pickPhoto };

export default imagePicker;
