import { screen } from "@testing-library/react-native";
import { buildMemberCard } from "@tests/app/support/builders";
import { renderScreen } from "@tests/app/support/renderScreen";
import MemberCard from "./MemberCard";

const renderCard = ({ card, owner } = {}) =>
  renderScreen(() => (
    <MemberCard
      card={buildMemberCard(card)}
      owner={{ displayName: "Leyla Məmmədova", phone: "+994501234567", ...owner }}
    />
  ));

const getPhotoUrl = () => screen.getByRole("img").props.source.uri;

test("the front shows the last digits, the balance and the short name", async () => {
  await renderCard();
  expect(screen.getByText("•••• 4821")).toBeOnTheScreen();
  expect(screen.getByText("420.50 ₼")).toBeOnTheScreen();
  expect(screen.getByText("Leyla M.")).toBeOnTheScreen();
});

test.each(["leyla", "9940 1200 7733 4821", "+994 50 123 45 67", "420.50 ₼", "3 Mar 2026"])(
  "a tap flips to the back, which shows %s",
  async (expectedText) => {
    const { user } = await renderCard();
    await user.press(screen.getByRole("button"));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("a second tap flips to the front again", async () => {
  const { user } = await renderCard();
  await user.press(screen.getByRole("button"));
  await user.press(screen.getByRole("button"));
  expect(screen.getByRole("button")).toHaveAccessibleName("Card ending 4821, balance 420.50 ₼");
});

test("the back shows a dash for an owner without a phone", async () => {
  const { user } = await renderCard({ owner: { phone: undefined } });
  await user.press(screen.getByRole("button"));
  expect(screen.getByText("—")).toBeOnTheScreen();
});

test("the card's photo takes precedence over the profile photo", async () => {
  await renderCard({ card: { photoUrl: "card.jpg" }, owner: { photoUrl: "profile.jpg" } });
  expect(getPhotoUrl()).toBe("card.jpg");
});

test("a card without a photo shows the profile photo", async () => {
  await renderCard({ card: { photoUrl: null }, owner: { photoUrl: "profile.jpg" } });
  expect(getPhotoUrl()).toBe("profile.jpg");
});

test("without any photo the card shows initials", async () => {
  await renderCard();
  expect(screen.getByText("LM")).toBeOnTheScreen();
});

test("a blocked card is labelled as blocked", async () => {
  await renderCard({ card: { blocked: true } });
  expect(screen.getByText("Blocked")).toBeOnTheScreen();
});
