import { buildClubFile } from "@tests/scripts/support/clubFile.js";
import { parseClubFile } from "./parseClubFile.js";

const T1 = "halls[0] (main).tables[0] (T1)";
const V1 = "halls[0] (main).tables[1] (V1)";
const PROSECCO = "menu[0] (Sparkling).items[0] (prosecco)";

const getProblems = (bytes) => {
  try {
    parseClubFile(bytes);
    return [];
  } catch (error) {
    return error.problems;
  }
};

const buildFileWithTable = (tableIndex, fields) =>
  buildClubFile((club) => Object.assign(club.halls[0].tables[tableIndex], fields));

const buildFileWithPrice = (price) =>
  buildClubFile((club) => Object.assign(club.menu[0].items[0], { price }));

describe("values", () => {
  test.each([
    [90, 9000],
    [40.15, 4015],
    ["12,50", 1250],
    ["12.5", 1250],
    ["1 200 ₼", 120000],
  ])("reads the price %j as %i qəpik", (price, expectedAmount) => {
    expect(parseClubFile(buildFileWithPrice(price)).menu[0].items[0].price).toBe(expectedAmount);
  });

  test.each([["1,200"], [12.345], [-5], ["free"], [null]])("refuses the price %j", (price) => {
    expect(getProblems(buildFileWithPrice(price))).toEqual([
      expect.stringContaining(`${PROSECCO}.price: must be manat with at most two decimals`),
    ]);
  });

  test("states the largest price in manat", () => {
    expect(getProblems(buildFileWithPrice(2000000))).toEqual([
      `${PROSECCO}.price: must be at most 1000000, received 2000000`,
    ]);
  });

  test("normalizes the venue's phone to E.164", () => {
    expect(parseClubFile(buildClubFile()).venue.phone).toBe("+994124040404");
  });

  test.each([
    [{ seats: 0 }, "seats: must be at least 1, received 0"],
    [{ seats: "4" }, 'seats: must be number, received "4"'],
    [{ label: 7 }, "label: must be string, received 7"],
    [{ label: " " }, 'label: must not be empty, received " "'],
    [{ shape: "oval" }, 'shape: must be ("round" | "rect"), received "oval"'],
    [{ seats: undefined }, "seats: required key is missing"],
    [{ minspend: 100 }, "minspend: unknown key"],
  ])("names the location and cause for a table with %j", (fields, expectedCause) => {
    expect(getProblems(buildFileWithTable(0, fields))).toEqual([`${T1}.${expectedCause}`]);
  });

  test("refuses a translation into an unknown language", () => {
    const bytes = buildClubFile((club) => (club.halls[0].translations.tr = { name: "Ana salon" }));
    expect(getProblems(bytes)).toEqual(["halls[0] (main).translations.tr: unknown key"]);
  });

  test("refuses opening hours that span 12:00", () => {
    const bytes = buildClubFile((club) => (club.settings.closeHour = 14));
    expect(getProblems(bytes)).toEqual([
      "settings.closeHour: must end the night by 12:00, when the business date rolls over, received 14",
    ]);
  });

  test("reports the invalid values of every section together", () => {
    const bytes = buildClubFile((club) => {
      club.venue.phone = "404";
      club.menu[0].items[0].available = "yes";
    });
    expect(getProblems(bytes)).toEqual([
      'venue.phone: must be a valid phone number, received "404"',
      `${PROSECCO}.available: must be boolean, received "yes"`,
    ]);
  });
});

describe("layout", () => {
  test("refuses overlapping tables", () => {
    expect(getProblems(buildFileWithTable(1, { x: 77 }))).toEqual([`${V1}: overlaps table T1`]);
  });

  test("accepts tables that only touch", () => {
    expect(getProblems(buildFileWithTable(1, { x: 78 }))).toEqual([]);
  });

  test("refuses a table that extends past its hall", () => {
    expect(getProblems(buildFileWithTable(1, { x: 271 }))).toEqual([
      `${V1}: extends to 351 × 140, outside the hall's 350 × 240`,
    ]);
  });

  test("accepts a table at the edge of its hall", () => {
    expect(getProblems(buildFileWithTable(1, { x: 270 }))).toEqual([]);
  });

  test("refuses a feature that extends past its hall", () => {
    const bytes = buildClubFile((club) => (club.halls[0].features[0].y = 200));
    expect(getProblems(bytes)).toEqual([
      "halls[0] (main).features[0] (main-stage): extends to 245 × 246, outside the hall's 350 × 240",
    ]);
  });

  test("refuses a label that differs from another only in letter case", () => {
    expect(getProblems(buildFileWithTable(1, { label: "t1" }))).toEqual([
      `${V1}.label: "t1" is already used by ${T1}`,
    ]);
  });

  test("refuses a table id that another hall uses", () => {
    const bytes = buildClubFile(({ halls }) => {
      const tables = [{ ...halls[0].tables[0], label: "S1" }];
      halls.push({ id: "terrace", name: "Terrace", width: 350, height: 240, tables });
    });
    expect(getProblems(bytes)).toEqual([
      `halls[1] (terrace).tables[0] (T1).id: "T1" is already used by ${T1}`,
    ]);
  });
});

describe("encoding", () => {
  test("accepts a byte order mark", () => {
    const bytes = Buffer.concat([Buffer.from("\uFEFF"), buildClubFile()]);
    expect(parseClubFile(bytes).venue.name).toBe("Xəzri");
  });

  test("refuses text that is not UTF-8", () => {
    const bytes = Buffer.from('{"venue":"Neftçi"}', "latin1");
    expect(getProblems(bytes)).toEqual(["It is not encoded in UTF-8."]);
  });

  test("names the line of a trailing comma", () => {
    const bytes = Buffer.from('{\n"venue": {},\n}');
    expect(getProblems(bytes)).toEqual([expect.stringMatching(/^It is not JSON: .* at line 3$/)]);
  });

  test("refuses an empty file", () => {
    expect(getProblems(Buffer.alloc(0))).toEqual(["It is not JSON: Unexpected end of JSON input"]);
  });

  test("refuses a top level that is not an object", () => {
    expect(getProblems(Buffer.from("null"))).toEqual([
      "The top level must be an object, received null",
    ]);
  });
});
