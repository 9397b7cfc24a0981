import { screen } from "@testing-library/react-native";
import { renderScreen } from "@tests/app/support/renderScreen";
import AppText from "./AppText";
import ErrorBoundary from "./ErrorBoundary";

const renderingError = new Error("Rendering failed.");
let isBroken;

const Content = () => {
  if (isBroken) {
    throw renderingError;
  }
  return <AppText>Content</AppText>;
};

const GuardedContent = () => (
  <ErrorBoundary>
    <Content />
  </ErrorBoundary>
);

beforeEach(() => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

test("replaces a crashed screen with an explanation", async () => {
  await renderScreen(GuardedContent);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("reports the error", async () => {
  const { adapters } = await renderScreen(GuardedContent);
  expect(adapters.crashReporter.calls).toEqual([renderingError]);
});

test("renders the screens again on request", async () => {
  const { user } = await renderScreen(GuardedContent);
  isBroken = false;
  await user.press(screen.getByRole("button", { name: "Open again" }));
  expect(screen.getByText("Content")).toBeOnTheScreen();
});
