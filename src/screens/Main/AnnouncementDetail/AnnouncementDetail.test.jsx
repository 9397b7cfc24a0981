import { fireEvent, screen } from "@testing-library/react-native";
import { savePreferences } from "@api/services/accountService";
import i18n from "@i18n/i18n";
import { getResourceKey } from "@redux/resourceKey";
import { buildAnnouncement } from "@tests/app/support/builders";
import { FAILED, renderScreen } from "@tests/app/support/renderScreen";
import AnnouncementDetail from "./AnnouncementDetail";

jest.mock("@api/services/accountService");

const DOCUMENT_KEY = getResourceKey("announcement", { announcementId: "announcement-1" });

const renderDetail = (resources, options) =>
  renderScreen(AnnouncementDetail, {
    params: { announcementId: "announcement-1" },
    resources,
    ...options,
  });

const queryImage = () =>
  screen.queryByTestId("announcement-image", { includeHiddenElements: true });

beforeEach(() => savePreferences.mockReset().mockResolvedValue());

test("shows a skeleton while loading", async () => {
  await renderDetail();

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("offers Retry after an error", async () => {
  await renderDetail({ [DOCUMENT_KEY]: FAILED });

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("says that an announcement does not exist", async () => {
  await renderDetail({ [DOCUMENT_KEY]: null });

  expect(screen.getByText("This announcement is gone")).toBeOnTheScreen();
});

test("shows an announcement that is older than the cached list", async () => {
  await renderDetail({ [DOCUMENT_KEY]: buildAnnouncement() });

  expect(screen.getByText("Deep house until the sun comes up")).toBeOnTheScreen();
});

test("shows a cached announcement offline, with booking disabled", async () => {
  await renderDetail({ announcements: [buildAnnouncement()] }, { isOffline: true });

  expect(screen.getByText("Caspian Sessions")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Reserve a table" })).toBeDisabled();
});

test("uses a translation where there is one, and the plain field otherwise", async () => {
  i18n.changeLanguage("ru");
  const translations = { ru: { body: "Дип-хаус до рассвета" } };

  await renderDetail({ announcements: [buildAnnouncement({ translations })] });

  expect(screen.getByText("Дип-хаус до рассвета")).toBeOnTheScreen();
  expect(screen.getByText("Caspian Sessions")).toBeOnTheScreen();
});

test("drops an image that fails to load", async () => {
  const imageUrl = "https://example.com/poster.jpg";
  await renderDetail({ announcements: [buildAnnouncement({ imageUrl })] });

  fireEvent(queryImage(), "error");

  expect(queryImage()).toBeNull();
});

test("marks the only unread announcement as read", async () => {
  await renderDetail({ announcements: [buildAnnouncement({ sentAt: 2000 })] });

  expect(savePreferences).toHaveBeenCalledWith("leyla", { announcementsReadAt: 2000 });
});

test("leaves an older unread announcement unread", async () => {
  const older = buildAnnouncement({ id: "older", sentAt: 1000 });

  await renderDetail({ announcements: [buildAnnouncement({ sentAt: 2000 }), older] });

  expect(savePreferences).not.toHaveBeenCalled();
});
