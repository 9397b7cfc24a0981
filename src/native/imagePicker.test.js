import { launchImageLibrary } from "react-native-image-picker";
import imagePicker from "./imagePicker";

test("resolves with the picked JPEG", async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ base64: "/9j/4AAQ" }] });

  expect(await imagePicker.pickPhoto()).toBe("/9j/4AAQ");
});

test("resolves with null when the user cancels", async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickPhoto()).toBeNull();
});

test.each([
  ["a denied permission", "permission", { errorCode: "permission" }],
  ["a missing picker", "unavailable", { errorCode: "others", errorMessage: "No activity" }],
  ["a PNG", "unavailable", { assets: [{ base64: "iVBORw0KGgo" }] }],
  ["an image that failed to load", "unavailable", { assets: [] }],
])("rejects %s with the code %s", async (_cause, code, response) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(imagePicker.pickPhoto()).rejects.toMatchObject({ code });
});
