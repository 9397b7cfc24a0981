import {
  createSearchFilter,
  createSearchTerms,
  createSearchTokens,
  normalizeSearchText,
} from "./search.js";

const ilqar = { displayName: "İlqar Qasımov", username: "night.owl", phone: "+994501234567" };

const isFound = (user, query) => {
  const tokens = createSearchTokens(user, ["9940120077330093"]);
  return createSearchTerms(query).every((term) => tokens.includes(term));
};

test.each([
  ["İLQAR", "ilqar"],
  ["Əli Şükürov-Çağlı", "eli sukurov-cagli"],
  ["Алёна", "алена"],
])("normalizeSearchText folds %s to %s", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

describe("search tokens", () => {
  test.each(["ilqar", "ILQAR", "ılqar", "QASIMOV", "qas", "qasımov il", "Night.Owl"])(
    "%s finds İlqar Qasımov",
    (query) => expect(isFound(ilqar, query)).toBe(true),
  );

  test.each([
    "050 123 45 67",
    "50123",
    "+994 50 12",
    "00994501234567",
    "+994 (050) 123 45 67",
    "123-45-67",
    "4567",
  ])("%s finds the phone +994501234567", (query) => expect(isFound(ilqar, query)).toBe(true));

  test.each(["9940 1200 7733 0093", "0093"])("%s finds the card", (query) => {
    expect(isFound(ilqar, query)).toBe(true);
  });

  test.each(["leyla", "ilqar aliyev", "055 123"])("%s does not find İlqar", (query) => {
    expect(isFound(ilqar, query)).toBe(false);
  });

  test.each([
    ["Алёна Иванова", "АЛЕНА ив"],
    ["Leyla Məmmədova", "memmedova"],
    ["Leyla Məmmədova", "Mammadova"],
    ["Rəşad Xəlilov", "rashad khalilov"],
    ["Wolfeschlegelsteinhausen", "wolfeschlegelsteinhausen"],
  ])("%s is found by %s", (displayName, query) => {
    expect(isFound({ displayName, username: null, phone: null }, query)).toBe(true);
  });
});

describe("createSearchTerms", () => {
  test("puts the longest term first", () => {
    expect(createSearchTerms(" Əli  Məmmədov ")).toEqual(["memmedov", "eli"]);
  });

  test.each(["", "  ", "+"])("gives no terms for %p", (query) => {
    expect(createSearchTerms(query)).toEqual([]);
  });
});

describe("createSearchFilter", () => {
  const party = { texts: ["İlqar Qasımov", "+994501234567", null, "T12"] };
  const searchParties = createSearchFilter(({ texts }) => texts);

  test.each(["", "ILQAR t12", "sımov", "050 123", "45 67"])("matches %p", (query) => {
    expect(searchParties([party], query)).toEqual([party]);
  });

  test("needs every term to match", () => {
    expect(searchParties([party], "ilqar t13")).toEqual([]);
  });
});
