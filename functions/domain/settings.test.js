import { applySettingsDefaults } from "./settings.js";

describe("applySettingsDefaults", () => {
  it("keeps booking off for a club with no settings", () => {
    expect(applySettingsDefaults(undefined).mobileReservationEnabled).toBe(false);
  });

  it("keeps a stored zero and fills in absent fields", () => {
    expect(applySettingsDefaults({ serviceChargePct: 0 })).toMatchObject({
      serviceChargePct: 0,
      maxTablesPerGuest: 3,
    });
  });
});
