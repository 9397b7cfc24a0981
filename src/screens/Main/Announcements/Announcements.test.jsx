import { fireEvent, screen } from "@testing-library/react-native";
import { savePreferences } from "@api/services/accountService";
import { getResourceKey } from "@redux/resourceKey";
import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import { buildAnnouncement, buildProfile } from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Announcements from "./Announcements";

jest.mock("@api/services/accountService");

const ANNOUNCEMENTS = [
  buildAnnouncement({ id: "vinyl", title: "Vinyl night", sentAt: 3000.5 }),
  buildAnnouncement({ id: "jazz", title: "Jazz night", sentAt: 2000 }),
  buildAnnouncement({ id: "terrace", title: "Terrace opening", sentAt: 1000 }),
];

const renderList = (announcements = ANNOUNCEMENTS, options) =>
  renderScreen(Announcements, {
    resources: { announcements, profile: buildProfile({ announcementsReadAt: 1000 }) },
    ...options,
  });

const getItem = (title) => screen.getByRole("button", { name: new RegExp(title) });

beforeEach(() => savePreferences.mockReset().mockResolvedValue());

test("shows a skeleton while loading", async () => {
  await renderList(LOADING);

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("offers Retry after an error", async () => {
  await renderList(FAILED);

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("says that there are none", async () => {
  await renderList([]);

  expect(screen.getByText("No announcements yet")).toBeOnTheScreen();
});

test("shows the cached list with the offline tag", async () => {
  await renderList(ANNOUNCEMENTS, { isOffline: true });

  expect(getItem("Jazz night")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("keeps the unread marks for the visit", async () => {
  await renderList();

  expect(getItem("Jazz night")).toHaveTextContent(/New/);
  expect(getItem("Terrace opening")).not.toHaveTextContent(/New/);
});

test("saves the newest announcement's time, rounded up, as the read time", async () => {
  await renderList();

  expect(savePreferences.mock.calls).toEqual([["leyla", { announcementsReadAt: 3001 }]]);
});

test("opens an announcement", async () => {
  const { user, getCurrentRoute } = await renderList();

  await user.press(getItem("Jazz night"));

  expect(getCurrentRoute().params).toEqual({ announcementId: "jazz" });
});

test("requests the next page at the end of a full one", async () => {
  const firstPage = Array.from({ length: 20 }, (_, index) =>
    buildAnnouncement({ id: `${index}`, title: `Row ${index}` }),
  );
  const { store } = await renderList(firstPage);

  fireEvent(getItem("Row 0"), "endReached");

  expect(Object.values(store.getState().resourceRequests)).toMatchObject([
    { key: getResourceKey("announcements", { limit: 40 }) },
  ]);
});

test("with the permission denied, a hint opens the system settings", async () => {
  const adapters = createFakeAdapters();
  adapters.notifier.setPermission("denied");
  const openSettings = jest.spyOn(adapters.notifier, "openSettings");
  const { user } = await renderList(ANNOUNCEMENTS, { adapters });

  await user.press(screen.getByRole("button", { name: "Open settings" }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});
