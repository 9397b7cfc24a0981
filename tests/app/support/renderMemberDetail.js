import { screen } from "@testing-library/react-native";
import { getResourceKey } from "@redux/resourceKey";
import MemberDetail from "@screens/Admin/MemberDetail/MemberDetail";
import { buildManagerProfile, buildMemberCard, buildProfile, NOW } from "./builders";
import { renderScreen } from "./renderScreen";

/** Renders a member's screen for a manager. `pressButton` finds a button by its name. */
export const renderMemberDetail = async ({
  member = buildProfile({ createdAt: NOW }),
  cards = [buildMemberCard()],
  transactions = [],
  reservations = [],
  isRestricted = false,
  isOffline,
  searchToken,
} = {}) => {
  const params = { userId: member?.id ?? "leyla" };
  const view = await renderScreen(MemberDetail, {
    params: { ...params, searchToken },
    isOffline,
    resources: {
      profile: buildManagerProfile({ isRestricted }),
      [getResourceKey("profile", params)]: member,
      [getResourceKey("memberCards", params)]: cards,
      [getResourceKey("transactions", params)]: transactions,
      [getResourceKey("activeReservations", params)]: reservations,
    },
  });
  return { ...view, pressButton: (name) => view.user.press(screen.getByRole("button", { name })) };
};
