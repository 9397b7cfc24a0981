const INITIAL_STATE = { permission: "undetermined", displayed: [], scheduled: [] };

const excludeId = (notifications, id) =>
  notifications.filter((notification) => notification.id !== id);

/** A Notifier that keeps its state in memory, plus the actions of the phone and of its user. */
export const createFakeNotifier = (initialState = INITIAL_STATE) => {
  let state = initialState;
  const stateListeners = new Set();
  const pressHandlers = new Set();

  const updateState = (changes) => {
    state = { ...state, ...changes };
    stateListeners.forEach((listener) => listener());
  };

  const displayNotification = (notification) => {
    if (state.permission === "granted") {
      updateState({ displayed: [...excludeId(state.displayed, notification.id), notification] });
    }
  };

  const removeNotification = (id) =>
    updateState({
      displayed: excludeId(state.displayed, id),
      scheduled: excludeId(state.scheduled, id),
    });

  return {
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === "undetermined") {
        updateState({ permission: "granted" });
      }
      return state.permission;
    },
    // Simulates a user who turns notifications on in the system settings.
    openSettings: async () => updateState({ permission: "granted" }),
    show: async (notification) => displayNotification(notification),
    schedule: async (notification, time) =>
      updateState({
        scheduled: [...excludeId(state.scheduled, notification.id), { ...notification, time }],
      }),
    getScheduledIds: async () => state.scheduled.map((notification) => notification.id),
    cancel: async (id) => removeNotification(id),
    cancelAll: async () => updateState({ displayed: [], scheduled: [] }),
    onPress: (handler) => {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },

    getState: () => state,
    subscribe: (listener) => {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    setPermission: (permission) => updateState({ permission }),
    deliverDueNotifications: (now) => {
      for (const notification of state.scheduled.filter(({ time }) => time <= now)) {
        removeNotification(notification.id);
        displayNotification(notification);
      }
    },
    pressNotification: (id) => {
      const { url } = state.displayed.find((notification) => notification.id === id);
      removeNotification(id);
      pressHandlers.forEach((handler) => handler(url));
    },
  };
};
