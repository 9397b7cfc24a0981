const BYTES_PER_MEGABYTE = 1_000_000;
const MAXIMUM_BYTECODE_SIZES = { android: 6_500_000, ios: Infinity };
const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests|benchmarks)\//;

// "localhost" alone cannot be on this list: React Native and Firebase contain it.
const EMULATOR_ADDRESSES = ["127.0.0.1", "10.0.2.2"].map((text) => ({
  label: `the emulator host ${text}`,
  text,
}));

export const formatMegabytes = (byteCount) => `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;

/**
 * Returns why `bundle` must not ship, as phrases that follow "the bundle".
 *
 * @param {{ label: string, text: string }[]} developmentValues Text that `code` must not contain.
 */
export const findBundleProblems = (bundle, developmentValues) => {
  const { platform, code, modulePaths, bytecodeSize } = bundle;
  const problems = [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...[...developmentValues, ...EMULATOR_ADDRESSES]
      .filter(({ text }) => code.includes(text))
      .map(({ label }) => label),
  ].map((content) => `contains ${content}`);

  const maximumSize = MAXIMUM_BYTECODE_SIZES[platform];
  if (bytecodeSize > maximumSize) {
    problems.push(`has ${bytecodeSize} bytes of bytecode, over the limit of ${maximumSize}`);
  }
  return problems;
};
