import * as v from "valibot";
import { announcementSchema, menuItemSchema, reservationSettingsSchema } from "./clubSchemas.js";
import { applySettingsDefaults } from "./settings.js";

const parseSettings = (overrides) =>
  v.safeParse(reservationSettingsSchema, applySettingsDefaults(overrides));

const parseAnnouncement = (overrides) =>
  v.safeParse(announcementSchema, { title: "Jazz night", body: "From 22:00.", ...overrides });

describe("reservationSettingsSchema", () => {
  test.each([
    [22, 4],
    [18, 0],
    [0, 6],
    [22, 12],
    [12, 12],
  ])("accepts hours %i to %i", (openHour, closeHour) => {
    expect(parseSettings({ openHour, closeHour }).success).toBe(true);
  });

  test.each([
    [10, 14],
    [22, 13],
    [4, 22],
    [22, 22],
  ])("refuses hours %i to %i, which span 12:00", (openHour, closeHour) => {
    expect(parseSettings({ openHour, closeHour }).issues).toMatchObject([
      { message: "invalidOpeningHours", path: [{ key: "closeHour" }] },
    ]);
  });

  test("accepts a service charge with two decimals", () => {
    expect(parseSettings({ serviceChargePct: 8.29 }).success).toBe(true);
  });

  test("refuses a service charge with three decimals", () => {
    expect(parseSettings({ serviceChargePct: 8.295 }).issues[0].message).toBe("tooManyDecimals");
  });

  test("sorts closed dates and drops duplicates", () => {
    const { output } = parseSettings({ closedDates: ["2027-01-20", "2027-01-18", "2027-01-20"] });
    expect(output.closedDates).toEqual(["2027-01-18", "2027-01-20"]);
  });
});

describe("menuItemSchema", () => {
  test("keeps only known languages and fields in translations", () => {
    const menuItem = v.parse(menuItemSchema, {
      name: "Tea",
      category: "Soft",
      icon: "soft",
      price: 800,
      available: true,
      translations: { az: { name: " Çay ", price: 1 }, de: { name: "Tee" } },
    });
    expect(menuItem.translations).toEqual({ az: { name: "Çay" } });
  });
});

describe("announcementSchema", () => {
  test("accepts an https image", () => {
    expect(parseAnnouncement({ imageUrl: "https://example.com/a.jpg" }).success).toBe(true);
  });

  test.each(["http://example.com/a.jpg", "data:image/png;base64,AA", "https://", "a.jpg"])(
    "refuses the image %s",
    (imageUrl) => {
      expect(parseAnnouncement({ imageUrl }).issues[0].message).toBe("invalidHttpsUrl");
    },
  );

  test("reads a blank image field as no image", () => {
    expect(parseAnnouncement({ imageUrl: " " }).output.imageUrl).toBeNull();
  });
});
