import { screen, within } from "@testing-library/react-native";
import { buildManagerProfile } from "@tests/app/support/builders";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import { advanceTime, renderScreen, SHEET_ANIMATION_MS } from "@tests/app/support/renderScreen";
import AnnouncementComposer from "./AnnouncementComposer";

const renderComposer = async ({ isRestricted, ...options } = {}) => {
  const { sendAnnouncement } = mockFunctions({ sendAnnouncement: () => ({}) });
  const view = await renderScreen(AnnouncementComposer, {
    resources: { profile: buildManagerProfile({ isRestricted }) },
    ...options,
  });
  const { user } = view;

  const writeTexts = async (languageName, title, body) => {
    await user.press(screen.getByRole("tab", { name: languageName }));
    await user.paste(screen.getByLabelText("Title"), title);
    await user.paste(screen.getByLabelText("Text"), body);
  };
  const pressButton = (name) => user.press(screen.getByRole("button", { name }));
  return { ...view, writeTexts, pressButton, sendAnnouncement };
};

const getPreview = () => within(screen.getByTestId("announcement-preview"));

test("previews the text as it is typed", async () => {
  const { writeTexts } = await renderComposer();
  await writeTexts("English", "Sunrise Set", "On the terrace");
  expect(getPreview().getByText("Sunrise Set")).toBeOnTheScreen();
});

test("previews the fallback for a language with no text", async () => {
  const { user, writeTexts } = await renderComposer();
  await writeTexts("English", "Sunrise Set", "On the terrace");
  await user.press(screen.getByRole("tab", { name: "Русский" }));
  expect(getPreview().getByText("Sunrise Set")).toBeOnTheScreen();
});

test("names the missing languages before anything is sent", async () => {
  const { writeTexts, pressButton, sendAnnouncement } = await renderComposer();
  await writeTexts("English", "Sunrise Set", "On the terrace");
  await pressButton("Review and send");
  expect(screen.getByText(/Not written in: Azərbaycan.*, Русский/)).toBeOnTheScreen();
  expect(sendAnnouncement).not.toHaveBeenCalled();
});

test("sends every written language", async () => {
  const { writeTexts, pressButton, sendAnnouncement } = await renderComposer();
  await writeTexts("Русский", "Рассвет", "На террасе");
  await writeTexts("English", "Sunrise Set", "On the terrace");
  await pressButton("Review and send");
  await pressButton("Send now");
  expect(sendAnnouncement).toHaveBeenCalledWith({
    clientRequestId: expect.any(String),
    title: "Sunrise Set",
    body: "On the terrace",
    imageUrl: null,
    translations: {
      en: { title: "Sunrise Set", body: "On the terrace" },
      ru: { title: "Рассвет", body: "На террасе" },
    },
  });
});

test("closes once the announcement is sent", async () => {
  const { writeTexts, pressButton, getCurrentRoute } = await renderComposer();
  await writeTexts("English", "Sunrise Set", "On the terrace");
  await pressButton("Review and send");
  await pressButton("Send now");
  await advanceTime(SHEET_ANIMATION_MS);
  expect(getCurrentRoute().name).toBe("Previous");
});

test("shows the language that has a title but no text", async () => {
  const { writeTexts, pressButton } = await renderComposer();
  await writeTexts("Русский", "Рассвет", "");
  await writeTexts("English", "Sunrise Set", "On the terrace");
  await pressButton("Review and send");
  expect(screen.getByRole("tab", { name: "Русский" })).toBeSelected();
  expect(screen.getByRole("alert")).toHaveTextContent("Fill this in.");
});

test("refuses an image link without https", async () => {
  const { user, writeTexts, pressButton } = await renderComposer();
  await writeTexts("English", "Sunrise Set", "On the terrace");
  await user.paste(screen.getByLabelText("Image link"), "poster.jpg");
  await pressButton("Review and send");
  expect(screen.getByRole("alert")).toHaveTextContent("The link must start with https://");
});

test("cannot send offline", async () => {
  await renderComposer({ isOffline: true });
  expect(screen.getByRole("button", { name: "Review and send" })).toBeDisabled();
});

test("is locked for a restricted admin", async () => {
  await renderComposer({ isRestricted: true });
  expect(screen.getByText("Managers only")).toBeOnTheScreen();
});
