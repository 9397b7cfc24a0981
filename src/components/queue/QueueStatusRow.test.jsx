import { screen } from "@testing-library/react-native";
import { buildQueueResources, WAITING_IDS_KEY } from "../../../tests/app/support/queueResources";
import { renderScreen } from "../../../tests/app/support/renderScreen";
import QueueStatusRow from "./QueueStatusRow";

test("shows a waiting guest's position and wait", async () => {
  await renderScreen(QueueStatusRow, { resources: buildQueueResources() });

  expect(screen.getByRole("button")).toHaveTextContent("You are #3 in the queue~15 min");
});

test("says when the queue opens tonight", async () => {
  await renderScreen(QueueStatusRow, { resources: { [WAITING_IDS_KEY]: [] } });

  expect(screen.getByRole("button")).toHaveTextContent("The queue opens at 21:00");
});

test("shows no position offline", async () => {
  await renderScreen(QueueStatusRow, { resources: buildQueueResources(), isOffline: true });

  expect(screen.getByRole("button")).toHaveTextContent("Queue status is unavailable");
});

test("opens the Queue tab", async () => {
  const { user, getCurrentRoute } = await renderScreen(QueueStatusRow, {
    resources: buildQueueResources(null),
  });

  await user.press(screen.getByRole("button"));

  expect(getCurrentRoute().name).toBe("Queue");
});
