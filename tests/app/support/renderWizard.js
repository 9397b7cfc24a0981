import { screen } from "@testing-library/react-native";
import { getResourceKey } from "@redux/resourceKey";
import Wizard from "@screens/Main/Wizard/Wizard";
import { buildMenuItem, buildTable, NOW } from "./builders";
import { mockFunctions } from "./mockFunctions";
import { advanceTime, renderScreen } from "./renderScreen";

/** A new step ignores presses on its footer for this long. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export const AVAILABILITY_KEY = getResourceKey("upcomingAvailability", { firstDate: "2027-01-16" });

export const HOLD_RESPONSE = { holdId: "hold-1", expiresAt: new Date(NOW + 300000).toISOString() };

export const WIZARD_TABLES = [
  buildTable("T12"),
  buildTable("T11", { x: 90 }),
  buildTable("V1", { kind: "vip", seats: 8, minSpend: 90000, y: 300 }),
];

export const getButton = (name) => screen.getByRole("button", { name });

export const getHeading = (name) => screen.getByRole("heading", { name });

/** Returns a function mock whose response the test delivers with `resolve`. */
export const createDeferredResponse = () => {
  const deferred = {};
  const promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return { ...deferred, handler: () => promise };
};

/** Renders the wizard as opened from the map for T12 tonight, with a server that accepts. */
export const renderWizard = async ({ functions, resources, ...options } = {}) => {
  const server = mockFunctions({
    holdTable: () => HOLD_RESPONSE,
    releaseTableHold: () => ({}),
    createReservation: () => ({ reservationId: "reservation-9" }),
    ...functions,
  });
  const view = await renderScreen(Wizard, {
    params: { businessDate: "2027-01-16", tableId: "T12" },
    resources: {
      tables: WIZARD_TABLES,
      menuItems: [buildMenuItem()],
      [AVAILABILITY_KEY]: [],
      ...resources,
    },
    ...options,
  });
  const press = async (name) => {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await view.user.press(getButton(name));
  };
  const pressRepeatedly = async (name, count) => {
    for (let index = 0; index < count; index += 1) {
      await press(name);
    }
  };

  return {
    ...view,
    server,
    press,
    pressRepeatedly,
    advanceSteps: (stepCount) => pressRepeatedly("Continue", stepCount),
    /** From the date step, orders one Prosecco (99.00 in all) and opens the confirm step. */
    fillWizard: async () => {
      await pressRepeatedly("Continue", 3);
      await press("Increase: Prosecco");
      await press("Continue");
    },
  };
};
