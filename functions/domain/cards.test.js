import { formatCardNumber, getDefaultGradientName, maskCardNumber } from "./cards.js";

test("a card number is shown in groups of four", () => {
  expect(formatCardNumber("9940120077334821")).toBe("9940 1200 7733 4821");
});

test("a masked card number shows its last four digits", () => {
  expect(maskCardNumber("9940120077330937")).toBe("•••• 0937");
});

test("a member's cards cycle through the gradients", () => {
  expect([0, 1, 2, 3].map(getDefaultGradientName)).toEqual(["blue", "gold", "violet", "blue"]);
});
