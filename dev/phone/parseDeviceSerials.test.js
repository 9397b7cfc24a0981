import { parseDeviceSerials } from "./parseDeviceSerials.mjs";

test("lists only the devices that accept commands", () => {
  const adbOutput = [
    "List of devices attached",
    "R58M12\tdevice",
    "9A201F\tunauthorized",
    "emulator-5554\toffline",
    "emulator-5556\tdevice",
  ].join("\r\n");

  expect(parseDeviceSerials(adbOutput)).toEqual(["R58M12", "emulator-5556"]);
});
