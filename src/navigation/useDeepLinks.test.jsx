import { act, renderHook } from "@testing-library/react-native";
import { Linking } from "react-native";
import { Provider } from "react-redux";
import AdaptersContext from "@context/AdaptersContext";
import { signedIn, signedOut } from "@redux/slices/sessionSlice";
import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import { buildProfile } from "../../tests/app/support/builders";
import { createResourceAction, createTestStore } from "../../tests/app/support/createTestStore";
import useDeepLinks from "./useDeepLinks";

const LINK = "khazri://reservations/r1";

const renderDeepLinks = async ({ initialUrl = null, ...storeOptions } = {}) => {
  const store = createTestStore(storeOptions);
  const adapters = createFakeAdapters();
  const openedRouteNames = [];
  const navigationRef = { navigate: (name) => openedRouteNames.push(name) };
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <Provider store={store}>{children}</Provider>
    </AdaptersContext>
  );
  renderHook(() => useDeepLinks(navigationRef), { wrapper });
  await act(async () => {});

  const dispatch = (action) => act(async () => store.dispatch(action));
  const deliverProfile = (overrides) =>
    dispatch(createResourceAction("profile", buildProfile(overrides)));
  return {
    notifier: adapters.notifier,
    openedRouteNames,
    dispatch,
    deliverProfile,
    emitUrl: (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url })),
    signIn: async (profileOverrides) => {
      await dispatch(signedIn({ userId: "leyla" }));
      await deliverProfile(profileOverrides);
    },
  };
};

test("opens the link that launched the app", async () => {
  const { openedRouteNames } = await renderDeepLinks({ initialUrl: LINK });

  expect(openedRouteNames).toEqual(["ReservationDetail"]);
});

test("opens a link that arrives while the app runs", async () => {
  const { openedRouteNames, emitUrl } = await renderDeepLinks();

  await emitUrl(LINK);

  expect(openedRouteNames).toEqual(["ReservationDetail"]);
});

test("opens the link of a pressed notification", async () => {
  const { openedRouteNames, notifier } = await renderDeepLinks();
  notifier.setPermission("granted");
  await notifier.show({ id: "reminder", url: LINK });

  await act(async () => notifier.pressNotification("reminder"));

  expect(openedRouteNames).toEqual(["ReservationDetail"]);
});

test("keeps a link until the user has signed in", async () => {
  const links = await renderDeepLinks({ initialUrl: LINK, isSignedIn: false });
  expect(links.openedRouteNames).toEqual([]);

  await links.signIn();

  expect(links.openedRouteNames).toEqual(["ReservationDetail"]);
});

test("keeps a link until the temporary password is changed", async () => {
  const links = await renderDeepLinks({ initialUrl: LINK, isSignedIn: false });
  await links.signIn({ mustChangePassword: true });
  expect(links.openedRouteNames).toEqual([]);

  await links.deliverProfile({ mustChangePassword: false });

  expect(links.openedRouteNames).toEqual(["ReservationDetail"]);
});

test("a malformed link does not replace a pending one", async () => {
  const links = await renderDeepLinks({ initialUrl: LINK, isSignedIn: false });

  await links.emitUrl("khazri://nothing");
  await links.signIn();

  expect(links.openedRouteNames).toEqual(["ReservationDetail"]);
});

test("does not open a link again at the next sign-in", async () => {
  const links = await renderDeepLinks({ initialUrl: LINK });

  await links.dispatch(signedOut());
  await links.signIn();

  expect(links.openedRouteNames).toHaveLength(1);
});
