import { render, screen } from "@testing-library/react-native";
import WebView from "./WebView";

const onLoad = jest.fn();
const onError = jest.fn();

const renderPage = () => {
  render(<WebView url="https://yandex.ru/map-widget/v1/" onLoad={onLoad} onError={onError} />);
  return screen.root.props;
};

beforeEach(jest.clearAllMocks);

test.each([
  ["https://yandex.ru/maps/", true],
  ["about:blank", true],
  ["http://yandex.ru/maps/", false],
  ["intent://maps#Intent;end", false],
  ["yandexmaps://maps.yandex.ru/", false],
])("answers a request for %s with %s", (url, expected) => {
  expect(renderPage().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test("reports a loaded page", () => {
  renderPage().onLoad();

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(["onError", "onHttpError", "onContentProcessDidTerminate", "onRenderProcessGone"])(
  "reports %s as an error",
  (eventName) => {
    renderPage()[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test("does not report an HTTP error page as loaded", () => {
  const page = renderPage();

  page.onHttpError();
  page.onLoad();

  expect(onLoad).not.toHaveBeenCalled();
});
