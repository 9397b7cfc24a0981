import { screen } from "@testing-library/react-native";
import { getTableLook } from "@components/floorPlan/tableLooks";
import { getResourceKey } from "@redux/resourceKey";
import { buildAvailability, buildTable, NOW } from "@tests/app/support/builders";
import { advanceTime, renderScreen } from "@tests/app/support/renderScreen";
import ClubMap from "./ClubMap";

// A table calls getTableLook once per render, so the spy counts renders.
jest.mock("@components/floorPlan/tableLooks", () => ({
  getTableLook: jest.fn(jest.requireActual("@components/floorPlan/tableLooks").getTableLook),
}));

const FLOOR_KEY = getResourceKey("polledFloor", { businessDate: "2027-01-16" });

/** Builds new objects on every call, as a poll does. */
const buildFloor = (...extraAvailability) => ({
  tables: Array.from({ length: 300 }, (_, index) => buildTable(`T${index + 1}`)),
  availability: [
    buildAvailability("T1"),
    buildAvailability("T2", { status: "held", holdId: "hold-1", expiresAt: NOW + 40000 }),
    ...extraAvailability,
  ],
});

const listRenderedTableIds = () =>
  getTableLook.mock.calls.flatMap(([{ table }]) => table?.id ?? []);

describe.each(["plan", "list"])("the %s of 300 tables", (viewName) => {
  const renderMap = async () => {
    const result = await renderScreen(ClubMap, { resources: { [FLOOR_KEY]: buildFloor() } });
    if (viewName === "list") {
      await result.user.press(screen.getByLabelText("Show as a list"));
    }
    getTableLook.mockClear();
    return result;
  };

  test("renders no table for a poll with no change", async () => {
    const { deliverResource } = await renderMap();
    await advanceTime(30000);
    await deliverResource(FLOOR_KEY, buildFloor());
    expect(listRenderedTableIds()).toEqual([]);
  });

  test("renders one table for a poll with one change", async () => {
    const { deliverResource } = await renderMap();
    await advanceTime(30000);
    await deliverResource(FLOOR_KEY, buildFloor(buildAvailability("T150")));
    expect(listRenderedTableIds()).toEqual(["T150"]);
  });

  test("renders one table when a hold lapses", async () => {
    await renderMap();
    await advanceTime(45000);
    expect(listRenderedTableIds()).toEqual(["T2"]);
  });
});
