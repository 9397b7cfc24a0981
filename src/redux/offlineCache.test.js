import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildReservation, NOW } from "@tests/app/support/builders";
import releasedCache from "@tests/app/fixtures/offlineCacheVersion1.json";
import { rememberMeChosen } from "./slices/deviceSlice";
import {
  selectUnconfirmedTransaction,
  transactionSubmitted,
} from "./slices/pendingTransactionsSlice";
import { resourceReceived } from "./slices/resourcesSlice";
import { sessionLost, sessionRevoked, signedIn, signedOut } from "./slices/sessionSlice";
import { createAppStore } from "./store";

const STORAGE_KEY = "persist:khazri";

const launchStore = async () => {
  const { store } = createAppStore();
  await jest.runAllTimersAsync();
  return store;
};

/** Signs in, receives a reservation, dispatches `laterActions` and returns the stored text. */
const storeSession = async ({ rememberMe = true, laterActions = [] } = {}) => {
  const store = await launchStore();
  store.dispatch(rememberMeChosen(rememberMe));
  store.dispatch(signedIn({ userId: "leyla", roleClaim: "guest", signedInAt: NOW }));
  store.dispatch(resourceReceived({ key: "activeReservations", data: [buildReservation()] }));
  await jest.runAllTimersAsync();
  laterActions.forEach((action) => store.dispatch(action));
  await jest.runAllTimersAsync();
  return AsyncStorage.getItem(STORAGE_KEY);
};

const writeCache = (slices) => {
  const entries = Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)]);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
};

beforeEach(() => AsyncStorage.clear());

test("restores a remembered session's reservations as not yet synced", async () => {
  await storeSession();
  const store = await launchStore();
  expect(store.getState().resources.activeReservations).toEqual({ data: [buildReservation()] });
});

test("restores a transaction that was in flight as unconfirmed", async () => {
  const transaction = {
    clientRequestId: "request-1",
    type: "topup",
    amount: 5000,
    submittedAt: NOW,
  };
  await storeSession({ laterActions: [transactionSubmitted({ userId: "ilqar", ...transaction })] });
  const store = await launchStore();
  expect(selectUnconfirmedTransaction(store.getState(), "ilqar")).toEqual(transaction);
});

test("stores nothing about a user who is not remembered", async () => {
  expect(await storeSession({ rememberMe: false })).not.toContain("leyla");
});

test.each([
  ["a sign-out", signedOut()],
  ["a revocation", sessionRevoked()],
  ["another user's sign-in", signedIn({ userId: "ilqar" })],
])("erases the user's data after %s", async (_event, action) => {
  expect(await storeSession({ laterActions: [action] })).not.toContain("leyla");
});

test("keeps the QR token after a lost session", async () => {
  expect(await storeSession({ laterActions: [sessionLost()] })).toContain("qr-token-1");
});

test("does not store an admin's night list", async () => {
  const key = 'nightReservations{"businessDate":"2027-01-16"}';
  const data = [buildReservation({ guestName: "Murad" })];
  const storedText = await storeSession({ laterActions: [resourceReceived({ key, data })] });
  expect(storedText).not.toContain("Murad");
});

test("starts signed out from a cache that is not JSON", async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"session":"{\\"isSig');
  const store = await launchStore();
  expect(store.getState()).toMatchObject({
    _persist: { rehydrated: true },
    session: { isSignedIn: false },
  });
});

test("keeps the reservations when another cached resource is corrupt", async () => {
  const resources = { ...releasedCache.resources, memberCards: { data: 42 } };
  await writeCache({ ...releasedCache, resources });
  const { memberCards, activeReservations } = (await launchStore()).getState().resources;
  expect(memberCards.data).toBeUndefined();
  expect(activeReservations.data[0].qrToken).toBe("qr-token-1");
});

test("opens a version 1 cache whole", async () => {
  await writeCache(releasedCache);
  expect((await launchStore()).getState()).toMatchObject(releasedCache);
});
