import { createFakeNotifier } from "./createFakeNotifier";
import { createFakePushGateway } from "./createFakePushGateway";
import { createFakeScanner } from "./createFakeScanner";
import { createFakeWebView } from "./createFakeWebView";
import FakeBarcode from "./FakeBarcode";
import FakeGradient from "./FakeGradient";

/** Returns an adapter whose `methodName` increments `activeCount` until its result is called. */
const createCountingAdapter = (methodName) => {
  const adapter = {
    activeCount: 0,
    [methodName]: () => {
      adapter.activeCount += 1;
      return () => {
        adapter.activeCount -= 1;
      };
    },
  };
  return adapter;
};

/** Returns an adapter whose `methodName` appends its first argument to `calls`. */
const createRecordingAdapter = (methodName) => {
  const calls = [];
  return {
    calls,
    [methodName]: (argument) => {
      calls.push(argument);
    },
  };
};

/**
 * Returns every adapter except `authPersistence`, for the browser or for Jest. `scanner` and
 * `webView` control the `Scanner` and `WebView` components.
 */
export const createFakeAdapters = (overrides) => {
  const scanner = createFakeScanner();
  const webView = createFakeWebView();

  return {
    haptics: createRecordingAdapter("trigger"),
    brightness: createCountingAdapter("maximize"),
    keepAwake: createCountingAdapter("activate"),
    imagePicker: { pickPhoto: async () => null },
    launchScreen: createRecordingAdapter("hide"),
    notifier: createFakeNotifier(),
    pushGateway: createFakePushGateway(),
    crashReporter: createRecordingAdapter("report"),
    Gradient: FakeGradient,
    Barcode: FakeBarcode,
    WebView: webView.Component,
    Scanner: scanner.Component,
    scanner,
    webView,
    ...overrides,
  };
};
