import { screen } from "@testing-library/react-native";
import { createSearchTokens } from "@khazri/domain/search";
import { getResourceKey } from "@redux/resourceKey";
import { buildManagerProfile, buildProfile } from "@tests/app/support/builders";
import { advanceTime, FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Members from "./Members";

const buildMember = (displayName, overrides) => {
  const member = buildProfile({ id: displayName, username: null, displayName, ...overrides });
  return { ...member, searchTokens: createSearchTokens(member) };
};

const renderMembers = (members, { resources, ...options } = {}) =>
  renderScreen(Members, {
    resources: { profile: buildManagerProfile(), members, ...resources },
    ...options,
  });

const searchMembers = async (query, resources) => {
  const view = await renderMembers([], { resources });
  await view.user.paste(screen.getByLabelText("Name, phone or card"), query);
  await advanceTime(200);
  return view;
};

const getSearchKey = (searchToken, limit) => getResourceKey("members", { searchToken, limit });

test("opens a member from the list", async () => {
  const { user, getCurrentRoute } = await renderMembers([buildMember("Anna", { id: "anna" })]);
  await user.press(screen.getByText("Anna"));
  expect(getCurrentRoute()).toMatchObject({ name: "MemberDetail", params: { userId: "anna" } });
});

test.each([
  ["Restricted admin", { role: "admin", isRestricted: true }],
  ["Manager", { role: "admin" }],
  ["Root", { role: "admin", username: "root" }],
  ["Disabled", { disabled: true }],
  ["Temporary password", { mustChangePassword: true }],
])("tags a member as %s", async (expectedTag, fields) => {
  await renderMembers([buildMember("Anna", fields)]);
  expect(screen.getByText(expectedTag)).toBeOnTheScreen();
});

test.each([
  ["ilqar", "ilqar"],
  ["ILQAR", "ilqar"],
  ["ılqar", "ilqar"],
  ["QASIMOV", "qasimov"],
])("finds İlqar Qasımov by %s", async (query, searchToken) => {
  await searchMembers(query, { [getSearchKey(searchToken)]: [buildMember("İlqar Qasımov")] });
  expect(screen.getByText("İlqar Qasımov")).toBeOnTheScreen();
});

test("passes the searched card digits to the member's screen", async () => {
  const member = { ...buildMember("Anna"), searchTokens: ["7408"] };
  const { user, getCurrentRoute } = await searchMembers("7408", {
    [getSearchKey("7408")]: [member],
  });
  await user.press(screen.getByText("Anna"));
  expect(getCurrentRoute().params.searchToken).toBe("7408");
});

test("leaves out a member who matches only one of two terms", async () => {
  await searchMembers("il qasimov", { [getSearchKey("qasimov")]: [buildMember("Emin Qasımov")] });
  expect(screen.getByText("No one found")).toBeOnTheScreen();
});

test("reads the next page when the second term filters out the first page", async () => {
  const firstPage = Array.from({ length: 20 }, (_, index) => buildMember(`Emin${index} Qasımov`));
  await searchMembers("il qasimov", {
    [getSearchKey("qasimov")]: firstPage,
    [getSearchKey("qasimov", 40)]: [...firstPage, buildMember("İlqar Qasımov")],
  });
  expect(screen.getByText("İlqar Qasımov")).toBeOnTheScreen();
});

test("opens the form for a new member", async () => {
  const { user, getCurrentRoute } = await renderMembers([]);
  await user.press(screen.getByRole("button", { name: "New member" }));
  expect(getCurrentRoute().name).toBe("MemberForm");
});

test("shows a skeleton while loading", async () => {
  await renderMembers(LOADING);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderMembers(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderMembers(LOADING, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
