import { screen } from "@testing-library/react-native";
import { buildReservation, parseBakuTime } from "@tests/app/support/builders";
import { buildQueueResources, WAITING_IDS_KEY } from "@tests/app/support/queueResources";
import { renderScreen } from "@tests/app/support/renderScreen";
import QueueStatusRow from "./QueueStatusRow";

test("shows a waiting guest's position and wait", async () => {
  await renderScreen(QueueStatusRow, { resources: buildQueueResources() });

  expect(screen.getByRole("button")).toHaveTextContent("You are #3 in the queue~15 min");
});

test("says when the queue opens tonight", async () => {
  await renderScreen(QueueStatusRow, { resources: { [WAITING_IDS_KEY]: [] } });

  expect(screen.getByRole("button")).toHaveTextContent("The queue opens at 21:00");
});

test.each([
  ["2027-01-16 23:00", "With your table, you skip the queue"],
  ["2027-01-17 23:00", "No table? Join the queue"],
])("with a reservation for %s, says: %s", async (startText, expectedText) => {
  const activeReservations = [buildReservation({ startAt: parseBakuTime(startText) })];
  await renderScreen(QueueStatusRow, {
    resources: { ...buildQueueResources(null), activeReservations },
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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
