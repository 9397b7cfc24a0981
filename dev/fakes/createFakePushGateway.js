/**
 * A PushGateway whose announcements come from `emit`, and from `upstreamGateway` if one is given.
 */
export const createFakePushGateway = (upstreamGateway) => {
  const messageHandlers = new Set();
  const state = { isRegistered: false, isEnabled: true };

  return {
    register: () => {
      state.isRegistered = true;
      const unregisterUpstream = upstreamGateway?.register();
      return () => {
        state.isRegistered = false;
        unregisterUpstream?.();
      };
    },
    onMessage: (handler) => {
      messageHandlers.add(handler);
      const unsubscribeUpstream = upstreamGateway?.onMessage(handler);
      return () => {
        messageHandlers.delete(handler);
        unsubscribeUpstream?.();
      };
    },
    setEnabled: (isEnabled) => {
      state.isEnabled = isEnabled;
      upstreamGateway?.setEnabled(isEnabled);
    },

    getState: () => ({ ...state }),
    emit: (announcement) => {
      if (state.isRegistered && state.isEnabled) {
        messageHandlers.forEach((handler) => handler(announcement));
      }
    },
  };
};
