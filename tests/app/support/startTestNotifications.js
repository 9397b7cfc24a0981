import startNotifications from "@redux/notifications/startNotifications";
import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { createFakeNotifier } from "../../../dev/fakes/createFakeNotifier";
import { createResourceAction, createTestStore } from "./createTestStore";

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/**
 * Runs the notification logic over a test store and fake adapters. `scheduled` is what an earlier
 * launch left on the phone. Other options go to createTestStore.
 */
export const startTestNotifications = async ({
  permission = "granted",
  scheduled = [],
  store,
  ...storeOptions
} = {}) => {
  const testStore = store ?? createTestStore(storeOptions);
  const notifier = createFakeNotifier({ permission, scheduled, displayed: [] });
  const adapters = createFakeAdapters({ notifier });
  jest.spyOn(notifier, "show");
  startNotifications(testStore, adapters);
  await flushTasks();

  const dispatch = (action) => {
    testStore.dispatch(action);
    return flushTasks();
  };
  return {
    ...adapters,
    store: testStore,
    dispatch,
    deliverResource: (key, data) => dispatch(createResourceAction(key, data)),
    emitAnnouncement: (announcement) => {
      adapters.pushGateway.emit(announcement);
      return flushTasks();
    },
    listShown: () => notifier.show.mock.calls.map(([notification]) => notification),
    listScheduled: () => notifier.getState().scheduled,
  };
};
