import { createTemporaryPassword, hashPassword, verifyPassword } from "./passwords.js";

test("a hash verifies its own password", async () => {
  expect(await verifyPassword("north wind", await hashPassword("north wind"))).toBe(true);
});

test("a hash refuses its password in another letter case", async () => {
  expect(await verifyPassword("North wind", await hashPassword("north wind"))).toBe(false);
});

test("a missing hash verifies no password", async () => {
  expect(await verifyPassword("north wind", undefined)).toBe(false);
});

test("equal passwords get different hashes", async () => {
  expect(await hashPassword("north wind")).not.toBe(await hashPassword("north wind"));
});

test("a letter matches whether the keyboard composes it or not", async () => {
  expect(await verifyPassword("s\u0327ifre", await hashPassword("\u015Fifre"))).toBe(true);
});

test("a temporary password starts with a letter and has no ambiguous character", async () => {
  const { temporaryPassword } = await createTemporaryPassword();

  expect(temporaryPassword).toMatch(/^[a-hjkmnp-z][a-hjkmnp-z2-9]{9}$/);
});
