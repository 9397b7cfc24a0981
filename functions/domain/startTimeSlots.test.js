import fc from "fast-check";
import {
  areOpeningHoursValid,
  getStartTimeError,
  listBookableDates,
  listStartTimeSlots,
  SLOT_MS,
} from "./bookingRules.js";
import { getTimeOnBusinessDate, ROLLOVER_HOUR } from "./businessDate.js";
import { applySettingsDefaults } from "./settings.js";

const SLOTS_PER_DAY = 48;

const conditionsArbitrary = fc.record({
  settings: fc
    .record({ openHour: fc.nat(23), closeHour: fc.nat(23), maxDaysAhead: fc.nat(2) })
    .filter(areOpeningHoursValid)
    .map(applySettingsDefaults),
  now: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
  isAdmin: fc.boolean(),
});

const listHalfHours = (businessDate) =>
  Array.from(
    { length: SLOTS_PER_DAY },
    (_, index) => getTimeOnBusinessDate(businessDate, ROLLOVER_HOUR) + index * SLOT_MS,
  );

it("offers exactly the start times of a business date that the server accepts", () => {
  const property = fc.property(conditionsArbitrary, (conditions) => {
    for (const businessDate of listBookableDates(conditions)) {
      const offeredTimes = listStartTimeSlots({ businessDate, ...conditions })
        .filter(({ isDisabled }) => !isDisabled)
        .map(({ startAt }) => startAt);
      expect(offeredTimes).toEqual(
        listHalfHours(businessDate).filter(
          (startAt) => !getStartTimeError({ startAt, ...conditions }),
        ),
      );
    }
  });
  fc.assert(property, { seed: 20270116, numRuns: 300 });
});
