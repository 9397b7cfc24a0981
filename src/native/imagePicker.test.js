import { launchImageLibrary } from "react-native-image-picker";
import imagePicker from "./imagePicker";

test.each([
  ["JPEG", "/9j/4AAQ"],
  ["PNG", "iVBORw0KGgo"],
])("resolves with the picked %s", async (_format, base64) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ base64 }] });

  expect(await imagePicker.pickPhoto()).toBe(base64);
});

test("resolves with null when the user cancels", async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickPhoto()).toBeNull();
});

test.each([
  ["a denied permission", "permission", { errorCode: "permission" }],
  ["a missing picker", "unavailable", { errorCode: "others", errorMessage: "No activity" }],
  ["an image that failed to load", "unavailable", { assets: [] }],
])("rejects %s with the code %s", async (_cause, code, response) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(imagePicker.pickPhoto()).rejects.toMatchObject({ code });
});
