/** Returns the serials in the output of `adb devices` that are online and authorized. */
export const parseDeviceSerials = (adbOutput) =>
  [...adbOutput.matchAll(/^(\S+)\tdevice\r?$/gm)].map(([, serial]) => serial);
