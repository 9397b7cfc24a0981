import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform, Text } from "react-native";
import { buildQueueEntry, NOW } from "@tests/app/support/builders";
import { advanceTime, renderScreen } from "@tests/app/support/renderScreen";
import QueueCallHost from "./QueueCallHost";

const CoveredScreen = () => (
  <QueueCallHost>
    <Text>Any screen</Text>
  </QueueCallHost>
);

const buildCall = (calledAt = NOW) => buildQueueEntry({ state: "called", calledAt });

const renderCall = (calledAt) =>
  renderScreen(CoveredScreen, { resources: { latestQueueEntry: buildCall(calledAt) } });

const queryAlert = () => screen.queryByRole("heading", { name: "It’s your turn" });

const acknowledgeCall = (user) => user.press(screen.getByRole("button", { name: "I’m on my way" }));

afterEach(() => jest.restoreAllMocks());

test("a call covers the current screen, for screen readers too", async () => {
  const { deliverResource } = await renderScreen(CoveredScreen);

  await deliverResource("latestQueueEntry", buildCall());

  expect(queryAlert()).toBeOnTheScreen();
  expect(screen.queryByText("Any screen")).toBeNull();
});

test("haptics repeat until the call is acknowledged", async () => {
  const { adapters, user } = await renderCall();
  await advanceTime(4000);

  await acknowledgeCall(user);
  await advanceTime(4000);

  expect(adapters.haptics.calls).toEqual(["warning", "warning", "warning"]);
});

test("a second call alerts again", async () => {
  const { user, deliverResource } = await renderCall(NOW - 60000);
  await acknowledgeCall(user);

  await deliverResource("latestQueueEntry", buildCall(NOW));

  expect(queryAlert()).toBeOnTheScreen();
});

test("the alert ends when the call expires", async () => {
  await renderCall(NOW - 598000);

  await advanceTime(2000);

  expect(queryAlert()).toBeNull();
});

test("Android's back button acknowledges the call", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const { deliverResource } = await renderScreen(CoveredScreen);
  await deliverResource("latestQueueEntry", buildCall());

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.getByText("Any screen")).toBeOnTheScreen();
});
