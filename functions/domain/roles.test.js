import { hasAdminRights, hasManagerRights, isSessionRevoked } from "./roles.js";

test.each([
  ["admin", "admin", true],
  ["guest", "admin", false],
  ["admin", "guest", false],
  ["admin", undefined, false],
])("stored role %s with claim %s gives admin rights: %s", (role, roleClaim, expected) => {
  expect(hasAdminRights({ role }, roleClaim)).toBe(expected);
});

test.each([
  [{ role: "admin" }, true],
  [{ role: "admin", isRestricted: true }, false],
  [{ role: "guest" }, false],
])("%j has manager rights: %s", (user, expected) => {
  expect(hasManagerRights(user, "admin")).toBe(expected);
});

test.each([
  [{ sessionsValidFrom: 6000 }, true],
  [{ sessionsValidFrom: 5000 }, false],
  [{}, false],
])("for %j, a session from 5000 ms is revoked: %s", (user, expected) => {
  expect(isSessionRevoked(user, 5000)).toBe(expected);
});
