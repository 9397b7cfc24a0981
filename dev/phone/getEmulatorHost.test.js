import { getEmulatorHost } from "./getEmulatorHost";

test.each([
  ["an Android emulator", "http://10.0.2.2:8081/dev/phone/index.bundle", "10.0.2.2"],
  ["a simulator or a USB device", "http://localhost:8081/dev/phone/index.bundle", "127.0.0.1"],
  ["an iPhone on Wi-Fi", "http://192.168.1.20:8081/dev/phone/index.bundle", "192.168.1.20"],
])("finds the emulator host from %s", (_device, bundleUrl, expectedHost) => {
  expect(getEmulatorHost(bundleUrl)).toBe(expectedHost);
});

test("refuses a bundle that Metro did not serve", () => {
  expect(() => getEmulatorHost("file:///main.jsbundle")).toThrow("must load its bundle from Metro");
});
