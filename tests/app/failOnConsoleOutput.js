import { format } from "node:util";

/** react-native-modal causes this one. */
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

// React and React Native report a wrong prop, a missing key or an unawaited update only by logging.
const messages = [];

beforeEach(() => {
  for (const method of ["error", "warn"]) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  expect(messages.splice(0).filter((message) => !LIBRARY_WARNING.test(message))).toEqual([]);
});
