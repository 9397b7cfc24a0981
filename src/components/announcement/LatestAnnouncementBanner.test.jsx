import { screen } from "@testing-library/react-native";
import { buildAnnouncement } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import LatestAnnouncementBanner from "./LatestAnnouncementBanner";

test("opens the latest announcement", async () => {
  const announcements = [buildAnnouncement({ id: "latest" }), buildAnnouncement({ id: "older" })];
  const { user, getCurrentRoute } = await renderScreen(LatestAnnouncementBanner, {
    resources: { announcements },
  });

  await user.press(screen.getByRole("button"));

  expect(getCurrentRoute().params).toEqual({ announcementId: "latest" });
});

test("is absent without an announcement", async () => {
  await renderScreen(LatestAnnouncementBanner);

  expect(screen.queryByRole("button")).toBeNull();
});
