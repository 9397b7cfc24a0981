import * as v from "valibot";
import {
  createMoneyInputSchema,
  formatAmount,
  formatMoney,
  formatMoneyInput,
  parseMoneyInput,
} from "./money.js";

describe("formatMoney", () => {
  test.each([
    ["az", "1.234,50\u00A0₼"],
    ["ru", "1\u00A0234,50\u00A0₼"],
    ["en", "1,234.50\u00A0₼"],
  ])("uses the separators of %s", (language, expectedText) => {
    expect(formatMoney(123450, language)).toBe(expectedText);
  });
});

describe("formatAmount", () => {
  test("pads the fraction to two digits", () => {
    expect(formatAmount(5, "en")).toBe("0.05");
  });

  test("starts a negative amount with a minus sign", () => {
    expect(formatAmount(-1250, "en")).toBe("−12.50");
  });

  test("drops a zero fraction when compact", () => {
    expect(formatAmount(25000, "en", { isCompact: true })).toBe("250");
  });

  test("keeps a non-zero fraction when compact", () => {
    expect(formatAmount(25050, "en", { isCompact: true })).toBe("250.50");
  });
});

describe("parseMoneyInput", () => {
  test.each([
    ["12,50", 1250],
    ["12.50", 1250],
    ["12,5", 1250],
    ["12", 1200],
    ["0", 0],
    ["40.15", 4015],
    ["1 234,50", 123450],
    ["1\u00A0234", 123400],
    ["1,234.50", 123450],
    ["1.234,50", 123450],
    [" 12,50 ₼ ", 1250],
    ["12.50azn", 1250],
  ])("reads %j as %i qəpik", (text, expectedAmount) => {
    expect(parseMoneyInput(text)).toBe(expectedAmount);
  });

  test.each(["1.234", "1,234"])("refuses the ambiguous %j", (text) => {
    expect(parseMoneyInput(text)).toBeNull();
  });

  test.each(["", "₼", "-5", "1e3", "12,5,0", "12 50", "1.234.50", "12 USD", "9".repeat(20)])(
    "refuses the malformed %j",
    (text) => {
      expect(parseMoneyInput(text)).toBeNull();
    },
  );

  test.each(["az", "en", "ru"])("reads what formatMoney writes in %s", (language) => {
    expect(parseMoneyInput(formatMoney(123456789, language))).toBe(123456789);
  });
});

test.each([
  [120000, "en", "1200"],
  [123450, "az", "1234,50"],
  [123450, "ru", "1234,50"],
])("formatMoneyInput writes %i in %s as %s", (amount, language, expectedText) => {
  expect(formatMoneyInput(amount, language)).toBe(expectedText);
});

describe("createMoneyInputSchema", () => {
  const schema = createMoneyInputSchema({ minimum: 1, maximum: 5000 });

  test("outputs qəpik", () => {
    expect(v.parse(schema, "50,00")).toBe(5000);
  });

  test.each([
    [" ", "required"],
    ["abc", "invalidAmount"],
    ["0", "amountTooSmall"],
    ["50,01", "amountTooLarge"],
  ])("reports %j as %s", (text, expectedMessage) => {
    expect(v.safeParse(schema, text).issues[0].message).toBe(expectedMessage);
  });
});
