import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { buildProfile } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import NotificationPrompt from "./NotificationPrompt";

const Prompt = () => <NotificationPrompt subject="queue" />;

const queryMessage = () => screen.queryByText("Allow notifications so you don’t miss your turn.");

test("explains the purpose before the system asks", async () => {
  const { adapters } = await renderScreen(Prompt);

  expect(queryMessage()).toBeOnTheScreen();
  expect(adapters.notifier.getState().permission).toBe("undetermined");
});

test("Allow requests the permission", async () => {
  const { adapters, user } = await renderScreen(Prompt);

  await user.press(screen.getByRole("button", { name: "Allow" }));

  expect(adapters.notifier.getState().permission).toBe("granted");
  expect(queryMessage()).toBeNull();
});

test("does not ask again after Not now", async () => {
  const { store, user } = await renderScreen(Prompt);
  await user.press(screen.getByRole("button", { name: "Not now" }));
  screen.unmount();

  await renderScreen(Prompt, { store });

  expect(queryMessage()).toBeNull();
});

test("does not ask after the system's prompt was refused", async () => {
  const adapters = createFakeAdapters();
  adapters.notifier.setPermission("denied");

  await renderScreen(Prompt, { adapters });

  expect(queryMessage()).toBeNull();
});

test("does not ask a member who turned notifications off", async () => {
  const profile = buildProfile({ notificationsEnabled: false });

  await renderScreen(Prompt, { resources: { profile } });

  expect(queryMessage()).toBeNull();
});
