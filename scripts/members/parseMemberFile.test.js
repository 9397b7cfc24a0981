import { parseMemberFile } from "./parseMemberFile.js";

const HEADER = "name;phone;username;card number;balance;purchase date";

const parseText = (text) => parseMemberFile(Buffer.from(text));

const parseRows = (...rows) => parseText([HEADER, ...rows].join("\n")).members;

const parseCard = (cells) => parseRows(`Əli;0501234567;;${cells}`)[0].cards[0];

const listProblems = (...rows) => {
  try {
    parseRows(...rows);
    return [];
  } catch (error) {
    return error.problems;
  }
};

describe("file forms", () => {
  test("reads UTF-8 with a BOM, semicolons, CRLF and a decimal comma", () => {
    const text =
      "\uFEFFname;phone;card;balance\r\nƏli Məmmədov;501234567;9994000000000001;12,50\r\n";

    expect(parseText(text).members).toEqual([
      {
        rowNumber: 2,
        displayName: "Əli Məmmədov",
        phone: "+994501234567",
        username: null,
        cards: [{ rowNumber: 2, cardNumber: "9994000000000001", balance: 1250, purchasedAt: null }],
      },
    ]);
  });

  test.each([
    ["commas", "name,phone\nƏli,0501234567\n"],
    ["tabs", "name\tphone\nƏli\t0501234567\n"],
    ["two columns and trailing empty lines", "name;phone\nƏli;0501234567\n\n\n"],
    ["mixed line ends", "name;phone\r\nƏli;0501234567\n;\r\n"],
    ["a title above the header", "Üzvlər;\n;\nname;phone\nƏli;0501234567"],
    ["Azerbaijani headers in another order", "TELEFON;Ad, soyad\n0501234567;Əli"],
    ["Russian headers", "Ф.И.О.;Телефон\nƏli;0501234567"],
  ])("reads %s", (_form, text) => {
    expect(parseText(text).members).toMatchObject([{ displayName: "Əli", phone: "+994501234567" }]);
  });

  test("reports the columns that it ignores", () => {
    const text = "name;phone;card;Balance (AZN);Email\nƏli;0501234567;;;ali@example.com";

    expect(parseText(text).ignoredHeaders).toEqual(["Email"]);
  });

  test.each([
    ["a misspelled balance column", "name;phone;card;balanse\nƏli;0501234567;;", "balanse"],
    ["a repeated column", "name;phone;mobile\nƏli;0501234567;", "two columns hold the phone"],
    ["no header", "Əli;0501234567", "No header row"],
    ["no members", "name;phone\n", "no members"],
    ["an unclosed quote", 'name,phone\n"Əli,0501234567\n', "Row 2: Quoted field unterminated"],
  ])("refuses %s", (_fault, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });

  test("refuses another encoding", () => {
    const bytes = Buffer.from("name;phone\nGünel;0501234567", "latin1");

    expect(() => parseMemberFile(bytes)).toThrow('Save the sheet as "CSV UTF-8"');
  });
});

describe("cards", () => {
  test.each(["9994 0000 0000 0001", "'9994000000000001", '="9994000000000001"'])(
    "keeps the number %s as text",
    (cardNumber) => expect(parseCard(cardNumber).cardNumber).toBe("9994000000000001"),
  );

  test.each(["2026-03-01", "2026/03/01", "1.03.2026", "01.03.2026 0:00"])(
    "reads the date %s as noon in Baku",
    (date) => {
      const { purchasedAt } = parseCard(`9994000000000001;0;${date}`);

      expect(new Date(purchasedAt).toISOString()).toBe("2026-03-01T08:00:00.000Z");
    },
  );

  test("joins the rows of one phone into one member", () => {
    const members = parseRows(
      "Əli;0501234567;;9994000000000001",
      "ƏLİ;501234567;;9994000000000002",
    );

    expect(members).toMatchObject([{ cards: [{ rowNumber: 2 }, { rowNumber: 3 }] }]);
  });

  test("refuses a file whose card numbers all end in 0", () => {
    const rows = [1, 2, 3, 4, 5].map((digit) => `Əli;0501234567;;99940000000000${digit}0`);

    expect(() => parseRows(...rows)).toThrow("rounded them to 15 digits");
  });
});

describe("problems", () => {
  test.each([
    ["Əli;0501234567;;9.994E+15", 'card number "9.994E+15" was rounded by the spreadsheet'],
    ["Əli;9,94501E+11", 'phone "9,94501E+11" was rounded by the spreadsheet'],
    ["Əli;050123", 'phone "050123" is not a phone number'],
    ["Əli;0501234567 / 0552345678", "has text besides one phone number"],
    [";0501234567", "name is empty"],
    ["?li M?mm?dov;0501234567", "where a letter was lost"],
    ["Əli;0501234567;root", 'username "root" is reserved'],
    ["Əli;0501234567;;9994000000000001;-5", 'balance "-5" must be a non-negative amount'],
    ["Əli;0501234567;;9994000000000001;1.234", 'balance "1.234" must be'],
    ["Əli;0501234567;;;12,50", 'balance "12,50" needs a card number'],
    ["Əli;0501234567;;9994000000000001;0;01/02/2026", 'purchase date "01/02/2026" must be'],
    ["Əli;0501234567;;9994000000000001;0;30.02.2026", 'purchase date "30.02.2026" must be'],
    ["Əli;0501234567;;;;;50", '"50" is under no header'],
  ])("names the cause in %s", (row, expectedCause) => {
    expect(listProblems(row)).toEqual([expect.stringContaining(expectedCause)]);
  });

  test.each([
    ["Leyla;0552345678;;9994000000000001", "card number 9994000000000001 repeats row 2"],
    ["Leyla;0501234567", 'phone +994501234567 belongs to "Əli" in row 2'],
    ["Leyla;0552345678;ALI", 'username "ali" belongs to the member in row 2'],
    ["Əli;0501234567;eli", 'username "eli" differs from "ali" of the same phone'],
  ])("names the conflict of %s with an earlier row", (row, expectedCause) => {
    expect(listProblems("Əli;0501234567;ali;9994000000000001", row)).toEqual([
      `Row 3: ${expectedCause}`,
    ]);
  });

  test("lists every faulty row, counting empty lines", () => {
    expect(listProblems("Əli;", "", ";0501234567")).toEqual([
      "Row 2: phone is empty",
      "Row 4: name is empty",
    ]);
  });
});
