import { screen } from "@testing-library/react-native";
import { getResourceKey } from "@redux/resourceKey";
import {
  buildAvailability,
  buildManagerProfile,
  buildReservation,
  buildTable,
} from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { pressButtonsInOrder } from "@tests/app/support/pressButtonsInOrder";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import NightMap from "./NightMap";

const SATURDAY = "2027-01-16";

/** Leyla's party of 4 has T12; T1 is free and T2 seats only 2. */
const renderNightMap = async ({
  businessDate = SATURDAY,
  movingReservationId,
  reservations = [buildReservation()],
  availability = [buildAvailability("T12")],
  ...options
} = {}) => {
  const result = await renderScreen(NightMap, {
    params: { businessDate, movingReservationId },
    resources: {
      profile: buildManagerProfile(),
      tables: [
        buildTable("T12"),
        buildTable("T1", { minSpend: 30000 }),
        buildTable("T2", { seats: 2 }),
      ],
      [getResourceKey("tableAvailability", { businessDate })]: availability,
      [getResourceKey("nightReservations", { businessDate })]: reservations,
    },
    ...options,
  });
  return { ...result, pressButtons: (...names) => pressButtonsInOrder(result.user, names) };
};

describe("a party's table", () => {
  test("names the party", async () => {
    await renderNightMap();
    const name = /^T12, reserved, Leyla Məmmədova, 23:00 · 4 guests · Confirmed/;
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("does not name a cancelled party", async () => {
    const reservations = [buildReservation({ status: "cancelled" })];
    await renderNightMap({ reservations, availability: [] });
    expect(screen.queryByText("Leyla")).not.toBeOnTheScreen();
  });

  test.each([
    ["Open the reservation", "ReservationDetail"],
    ["Open bill", "Bill"],
  ])("%s goes to %s", async (buttonName, routeName) => {
    const reservations = [buildReservation({ status: "seated" })];
    const { pressButtons, getCurrentRoute } = await renderNightMap({ reservations });
    await pressButtons(/^T12,/, buttonName);
    expect(getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { reservationId: "reservation-1" },
    });
  });
});

describe("moving a party", () => {
  test("sends the new table", async () => {
    const { moveReservation } = mockFunctions({ moveReservation: () => ({}) });
    const { pressButtons } = await renderNightMap();
    await pressButtons(/^T12,/, "Move to another table", /^T1,/, "Move to T1");
    expect(moveReservation).toHaveBeenCalledWith(
      expect.objectContaining({ reservationId: "reservation-1", tableId: "T1" }),
    );
  });

  test("returns to the screen that asked for it", async () => {
    mockFunctions({ moveReservation: () => ({}) });
    const map = await renderNightMap({ movingReservationId: "reservation-1" });
    await map.pressButtons(/^T1,/, "Move to T1");
    expect(map.getCurrentRoute().name).toBe("Previous");
  });

  test("warns of a different minimum spend", async () => {
    const { pressButtons } = await renderNightMap({ movingReservationId: "reservation-1" });
    await pressButtons(/^T1,/);
    expect(screen.getByText("The minimum spend changes from 250 ₼ to 300 ₼.")).toBeOnTheScreen();
  });

  test("refuses a table that is too small", async () => {
    const { pressButtons } = await renderNightMap({ movingReservationId: "reservation-1" });
    await pressButtons(/^T2,/);
    expect(screen.getByText("T2 is too small for this party.")).toBeOnTheScreen();
  });

  test("shows the server's refusal", async () => {
    mockFunctions({ moveReservation: () => rejectWithRefusal("tableTaken", "T1 was just taken.") });
    const { pressButtons } = await renderNightMap({ movingReservationId: "reservation-1" });
    await pressButtons(/^T1,/, "Move to T1");
    expect(screen.getByRole("alert")).toHaveTextContent("T1 was just taken.");
  });
});

describe("a vacant table", () => {
  test.each([
    ["Block for this night", [], true],
    ["Unblock", [buildAvailability("T1", { status: "unavailable" })], false],
  ])("%s applies to the shown date", async (buttonName, availability, isBlocked) => {
    const { setTableBlocked } = mockFunctions({ setTableBlocked: () => ({}) });
    const { pressButtons } = await renderNightMap({ availability });
    await pressButtons(/^T1,/, buttonName);
    expect(setTableBlocked).toHaveBeenCalledWith(
      expect.objectContaining({ tableId: "T1", businessDate: SATURDAY, isBlocked }),
    );
  });

  test("opens the wizard with the night and the table", async () => {
    const { pressButtons, getCurrentRoute } = await renderNightMap();
    await pressButtons(/^T1,/, "Book this table");
    expect(getCurrentRoute().params).toEqual({ businessDate: SATURDAY, tableId: "T1" });
  });

  test("seats a walk-in with no phone", async () => {
    const { seatWalkIn } = mockFunctions({ seatWalkIn: () => ({}) });
    const { user, pressButtons } = await renderNightMap();
    await pressButtons(/^T1,/, "Seat a walk-in", "Increase: Guests");
    await user.type(screen.getByLabelText("Guest’s name"), "Samir");
    await pressButtons("Seat at T1");
    expect(seatWalkIn).toHaveBeenCalledWith(
      expect.objectContaining({ tableId: "T1", guests: 3, guestName: "Samir", guestPhone: null }),
    );
  });

  test("does not send a walk-in with an invalid phone", async () => {
    const { seatWalkIn } = mockFunctions({ seatWalkIn: () => ({}) });
    const { user, pressButtons } = await renderNightMap();
    await pressButtons(/^T1,/, "Seat a walk-in");
    await user.type(screen.getByLabelText("Guest’s name"), "Samir");
    await user.type(screen.getByLabelText("Phone (optional)"), "123");
    await pressButtons("Seat at T1");
    expect(seatWalkIn).not.toHaveBeenCalled();
  });

  test("takes no walk-in on a later night", async () => {
    const { pressButtons } = await renderNightMap({ businessDate: "2027-01-17" });
    await pressButtons(/^T1,/);
    expect(screen.queryByText("Seat a walk-in")).not.toBeOnTheScreen();
  });

  test("has no actions on a past night", async () => {
    const { pressButtons } = await renderNightMap({ businessDate: "2027-01-15" });
    await pressButtons(/^T1,/);
    expect(screen.getByText("This night is over.")).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("a loading night shows a skeleton", async () => {
    await renderNightMap({ reservations: LOADING });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("a failed night shows the error state", async () => {
    await renderNightMap({ availability: FAILED });
    expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
  });

  test("offline, the loaded plan stays and changes are disabled", async () => {
    const { pressButtons } = await renderNightMap({ isOffline: true });
    await pressButtons(/^T1,/);
    expect(screen.getByRole("button", { name: "Block for this night" })).toBeDisabled();
  });
});
