import { selectAreNotificationsEnabled, selectMustChangePassword } from "../selectors";
import observeStore from "../subscriptions/observeStore";
import { selectCredentialId } from "../subscriptions/selectRequiredSubscriptions";

/**
 * Null while the gateway must not be registered. Its listener fails together with that of the
 * announcement list, so it restarts with that one too.
 */
const selectRegistrationId = (state) =>
  selectMustChangePassword(state) || state.resources.announcements?.errorKind
    ? null
    : selectCredentialId(state);

/** Keeps `pushGateway` registered for a signed-in member and in step with their toggle. */
const connectPushGateway = (store, pushGateway, onAnnouncement) => {
  let unregister = null;

  const updateRegistration = (registrationId) => {
    unregister?.();
    unregister = registrationId ? pushGateway.register() : null;
  };

  const stopFunctions = [
    pushGateway.onMessage(onAnnouncement),
    observeStore(store, selectAreNotificationsEnabled, (isEnabled) =>
      pushGateway.setEnabled(isEnabled),
    ),
    observeStore(store, selectRegistrationId, updateRegistration),
    () => updateRegistration(null),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export default connectPushGateway;
