const BYTES_PER_MEGABYTE = 1_000_000;
const MAXIMUM_BYTECODE_SIZES = { android: 6_500_000, ios: Infinity };
const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests|benchmarks)\//;

// "localhost" alone cannot be on this list: React Native and Firebase contain it.
const EMULATOR_ADDRESSES = ["127.0.0.1", "10.0.2.2"].map((text) => ({
  label: `the emulator host ${text}`,
  text,
}));

// The bytecode is searched because the JavaScript keeps Firebase's comments, which name emulator
// hosts. Hermes stores a string as ASCII, or as UTF-16 if it has any other character.
const containsText = (bytecode, text) =>
  bytecode.includes(text) || bytecode.includes(Buffer.from(text, "utf16le"));

export const formatMegabytes = (byteCount) => `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;

/**
 * Returns why `bundle` must not ship, as phrases that follow "the bundle".
 *
 * @param {{ label: string, text: string }[]} developmentValues Text that the bytecode must not contain.
 */
export const findBundleProblems = (bundle, developmentValues) => {
  const { platform, bytecode, modulePaths } = bundle;
  const problems = [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...[...developmentValues, ...EMULATOR_ADDRESSES]
      .filter(({ text }) => containsText(bytecode, text))
      .map(({ label }) => label),
  ].map((content) => `contains ${content}`);

  const maximumSize = MAXIMUM_BYTECODE_SIZES[platform];
  if (bytecode.length > maximumSize) {
    problems.push(`has ${bytecode.length} bytes of bytecode, over the limit of ${maximumSize}`);
  }
  return problems;
};
