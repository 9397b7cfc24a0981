import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getResourceKey } from "@redux/resourceKey";
import {
  buildAvailability,
  buildHall,
  buildManagerProfile,
  buildReservation,
  buildSettings,
  buildTable,
  NOW,
  parseBakuTime,
} from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import ClubMap from "./ClubMap";

const SATURDAY = "2027-01-16";
const SUNDAY = "2027-01-17";
const UPCOMING_KEY = getResourceKey("upcomingAvailability", { firstDate: SATURDAY });

const getFloorKey = (businessDate) => getResourceKey("polledFloor", { businessDate });

const renderMap = ({ availability = [], resources, ...options } = {}) =>
  renderScreen(ClubMap, {
    resources: {
      [getFloorKey(SATURDAY)]: { tables: [buildTable()], availability },
      [getFloorKey(SUNDAY)]: { tables: [buildTable()], availability: [] },
      [UPCOMING_KEY]: availability,
      ...resources,
    },
    ...options,
  });

const getButton = (name) => screen.getByRole("button", { name });

describe("tables", () => {
  test("a free table opens the wizard with the night and the table", async () => {
    const { user, getCurrentRoute } = await renderMap();
    await user.press(getButton("Sun 17"));
    await user.press(getButton(/^T12, free/));
    expect(getCurrentRoute()).toMatchObject({
      name: "Wizard",
      params: { businessDate: SUNDAY, tableId: "T12" },
    });
  });

  test("a guest cannot open an unavailable table", async () => {
    const availability = [buildAvailability("T12", { status: "unavailable" })];
    const { user, getCurrentRoute } = await renderMap({ availability });
    await user.press(getButton(/^T12, unavailable/));
    expect(getCurrentRoute().name).toBe("Subject");
  });

  test("an admin can open an unavailable table", async () => {
    const { user, getCurrentRoute } = await renderMap({
      availability: [buildAvailability("T12", { status: "unavailable" })],
      resources: { profile: buildManagerProfile() },
    });
    await user.press(getButton(/^T12, unavailable/));
    expect(getCurrentRoute().name).toBe("Wizard");
  });

  test("the guest's own table opens their reservation", async () => {
    const { user, getCurrentRoute } = await renderMap({
      availability: [buildAvailability("T12")],
      resources: { activeReservations: [buildReservation()] },
    });
    await user.press(getButton(/^T12, reserved, Yours/));
    expect(getCurrentRoute()).toMatchObject({
      name: "ReservationDetail",
      params: { reservationId: "reservation-1" },
    });
  });

  test("a night shows the listener's statuses until its first poll answers", async () => {
    await renderMap({
      availability: [buildAvailability("T12")],
      resources: { [getFloorKey(SATURDAY)]: LOADING },
    });
    expect(getButton(/^T12, reserved/)).toBeOnTheScreen();
  });

  test("a released hold frees its table before the next poll", async () => {
    const availability = [
      buildAvailability("T12", { status: "held", holdId: "hold-1", expiresAt: NOW + 60000 }),
    ];
    const { deliverResource } = await renderMap({ availability });
    await deliverResource(UPCOMING_KEY, []);
    expect(getButton(/^T12, free/)).toBeOnTheScreen();
  });

  test("the hall's free tables are counted", async () => {
    await renderMap();
    expect(screen.getByText("1 free in Main · prices are the minimum spend")).toBeOnTheScreen();
  });

  test("the poll pauses while another screen is focused", async () => {
    const { store, navigation } = await renderMap();
    await act(async () => navigation.navigate("Venue"));
    expect(Object.values(store.getState().resourceRequests)).toContainEqual(
      expect.objectContaining({ name: "polledFloor", isPaused: true }),
    );
  });
});

describe("nights", () => {
  test("after closing time the default night is the next one", async () => {
    jest.setSystemTime(parseBakuTime("2027-01-17 05:00"));
    await renderMap();
    expect(getButton("Sun 17")).toBeSelected();
  });

  test("the default night is not a closed one", async () => {
    const reservationSettings = buildSettings({ closedDates: [SATURDAY] });
    await renderMap({ resources: { reservationSettings } });
    expect(getButton("Sun 17")).toBeSelected();
  });

  test("a closed night offers the next night with a table", async () => {
    const reservationSettings = buildSettings({ closedDates: [SUNDAY] });
    const { user } = await renderMap({ resources: { reservationSettings } });
    await user.press(getButton("Sun 17, Closed"));
    await user.press(getButton("See Mon 18 Jan"));
    expect(getButton("Mon 18")).toBeSelected();
  });

  test("a full night offers the next night with a table", async () => {
    const { user } = await renderMap({ availability: [buildAvailability("T12")] });
    await user.press(getButton("See Sun 17 Jan"));
    expect(getButton(/^T12, free/)).toBeOnTheScreen();
  });

  test("the calendar marks a full night", async () => {
    const { user } = await renderMap({ availability: [buildAvailability("T12")] });
    await user.press(getButton("Pick a night"));
    expect(getButton("Sat 16 Jan, Full")).toBeOnTheScreen();
  });

  test("the calendar marks a nearly full night", async () => {
    const takenLabels = ["T1", "T2", "T3", "T4"];
    const { user } = await renderMap({
      availability: takenLabels.map((label) => buildAvailability(label)),
      resources: { tables: [...takenLabels, "T12"].map((label) => buildTable(label)) },
    });
    await user.press(getButton("Pick a night"));
    expect(getButton("Sat 16 Jan, Nearly full")).toBeOnTheScreen();
  });

  test("the chosen hall stays while another night loads", async () => {
    const halls = [buildHall(), buildHall({ id: "terrace", name: "Terrace" })];
    const { user } = await renderMap({ resources: { halls } });
    await user.press(screen.getByRole("tab", { name: "Terrace" }));
    await user.press(getButton("Mon 18"));
    expect(screen.getByRole("tab", { name: "Terrace" })).toBeSelected();
  });

  test("with no night left to book it says when the next opens", async () => {
    jest.setSystemTime(parseBakuTime("2027-01-17 05:00"));
    await renderMap({ resources: { reservationSettings: buildSettings({ maxDaysAhead: 0 }) } });
    expect(screen.getByText("The next night opens for booking at 12:00.")).toBeOnTheScreen();
  });
});

describe("header", () => {
  test("the address and hours open the venue", async () => {
    const { user, getCurrentRoute } = await renderMap();
    await user.press(screen.getByRole("link", { name: "Neftçilər prospekti, 22:00–04:00" }));
    expect(getCurrentRoute().name).toBe("Venue");
  });

  test("Directions opens the route", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    const { user } = await renderMap();
    await user.press(getButton("Directions"));
    expect(openUrl).toHaveBeenCalledWith("https://yandex.ru/maps/?rtext=~40.3661,49.8372");
  });

  test("an admin has the badge", async () => {
    await renderMap({ resources: { profile: buildManagerProfile() } });
    expect(screen.getByText("Admin")).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("the first poll shows a skeleton", async () => {
    await renderMap({ resources: { [getFloorKey(SATURDAY)]: LOADING, [UPCOMING_KEY]: LOADING } });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("a failed first poll shows the error state", async () => {
    await renderMap({ resources: { [getFloorKey(SATURDAY)]: FAILED } });
    expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
  });

  test("a failed later poll keeps the tables", async () => {
    const { deliverResource } = await renderMap();
    await deliverResource(getFloorKey(SATURDAY), FAILED);
    expect(getButton(/^T12, free/)).toBeOnTheScreen();
  });

  test("offline, Retry replaces the tables", async () => {
    await renderMap({ isOffline: true });
    expect(getButton("Retry")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^T12/ })).not.toBeOnTheScreen();
  });

  test("it says when booking is switched off", async () => {
    const reservationSettings = buildSettings({ mobileReservationEnabled: false });
    await renderMap({ resources: { reservationSettings } });
    expect(screen.getByText(/^Booking in the app is paused/)).toBeOnTheScreen();
  });
});
