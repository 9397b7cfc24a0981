import { act, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { buildSettings } from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import Venue from "./Venue";

const getButton = (name) => screen.getByRole("button", { name });

/** The page loads or fails only when the test calls the web view's handlers. */
const renderWithPendingPage = async (options) => {
  const WebView = jest.fn(() => null);
  const adapters = { ...createFakeAdapters(), WebView };
  const result = await renderScreen(Venue, { adapters, ...options });
  return { ...result, WebView, getWebViewProps: () => WebView.mock.lastCall[0] };
};

test("it shows the address and the hours", async () => {
  await renderScreen(Venue);
  expect(screen.getByText("Neftçilər prospekti")).toBeOnTheScreen();
  expect(screen.getByText("22:00–04:00")).toBeOnTheScreen();
});

test("hours from 12 to 12 read as open all day", async () => {
  const reservationSettings = buildSettings({ openHour: 12, closeHour: 12 });
  await renderScreen(Venue, { resources: { reservationSettings } });
  expect(screen.getByText("Open 24 hours")).toBeOnTheScreen();
});

test("the street map is the Yandex widget at the venue", async () => {
  const { getWebViewProps } = await renderWithPendingPage();
  expect(getWebViewProps().url).toBe(
    "https://yandex.ru/map-widget/v1/?ll=49.8372,40.3661&z=16&pt=49.8372,40.3661",
  );
});

test("a skeleton covers the street map until it loads", async () => {
  const { getWebViewProps } = await renderWithPendingPage();
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  act(() => getWebViewProps().onLoad());
  expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen();
});

test("Retry loads a failed street map again", async () => {
  const { user, getWebViewProps } = await renderWithPendingPage();
  act(() => getWebViewProps().onError());
  await user.press(getButton("Retry"));
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("offline, the address stays and no page is requested", async () => {
  const { WebView } = await renderWithPendingPage({ isOffline: true });
  expect(screen.getByText("Neftçilər prospekti")).toBeOnTheScreen();
  expect(WebView).not.toHaveBeenCalled();
});

test.each([
  ["Directions", "https://yandex.ru/maps/?rtext=~40.3661,49.8372"],
  ["Open in Apple Maps", "https://maps.apple.com/?daddr=40.3661,49.8372"],
  ["Call the club", "tel:+994124040404"],
])("%s opens %s", async (buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { user } = await renderScreen(Venue);
  await user.press(getButton(buttonName));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("Android has no Apple Maps button", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await renderScreen(Venue);
  platform.restore();
  expect(screen.queryByText("Open in Apple Maps")).not.toBeOnTheScreen();
});

test("a loading venue shows a skeleton", async () => {
  await renderScreen(Venue, { resources: { venue: LOADING } });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a failed venue shows the error state", async () => {
  await renderScreen(Venue, { resources: { venue: FAILED } });
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("a club with no venue has an empty state", async () => {
  await renderScreen(Venue, { resources: { venue: null } });
  expect(screen.getByText("The club’s address is on its way")).toBeOnTheScreen();
});
