import { screen } from "@testing-library/react-native";
import { buildAnnouncement, buildProfile } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import AnnouncementsButton from "./AnnouncementsButton";

const announcements = [
  buildAnnouncement({ id: "newer", sentAt: 2000 }),
  buildAnnouncement({ id: "older", sentAt: 1000 }),
];

const renderButton = (profileOverrides) =>
  renderScreen(AnnouncementsButton, {
    resources: { announcements, profile: buildProfile(profileOverrides) },
  });

test("counts the announcements sent after the read time", async () => {
  await renderButton({ announcementsReadAt: 1000 });

  expect(screen.getByRole("button")).toHaveAccessibleName("Announcements, 1 unread");
});

test("does not count announcements from before the account existed", async () => {
  await renderButton({ createdAt: 3000 });

  expect(screen.getByRole("button")).toHaveAccessibleName("Announcements");
});
