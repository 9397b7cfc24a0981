/** The emulators run on the computer that serves the bundle, so its URL gives their host. */
export const getEmulatorHost = (bundleUrl) => {
  const host = bundleUrl.match(/^https?:\/\/([^:/]+)/)?.[1];
  if (!host) {
    throw new Error(`A debug build must load its bundle from Metro, not from ${bundleUrl}.`);
  }
  // "localhost" can resolve to ::1, and the emulators listen on IPv4 only.
  return host === "localhost" ? "127.0.0.1" : host;
};
