import { screen } from "@testing-library/react-native";
import { buildAvailability, buildHall, buildTable, NOW } from "@tests/app/support/builders";
import { mockWindowSize } from "@tests/app/support/mockWindowSize";
import { advanceTime, renderScreen } from "@tests/app/support/renderScreen";
import HallBrowser from "./HallBrowser";

const HALLS = [buildHall(), buildHall({ id: "terrace", name: "Terrace" })];
const TABLES = [
  buildTable("T12"),
  buildTable("T9"),
  buildTable("T2"),
  buildTable("S1", { hallId: "terrace" }),
];
const HOLD = buildAvailability("T12", { status: "held", holdId: "hold-1", expiresAt: NOW + 20000 });

const renderBrowser = async (props) => {
  const onTablePress = jest.fn();
  const Subject = () => (
    <HallBrowser
      halls={HALLS}
      features={[]}
      tables={TABLES}
      onTablePress={onTablePress}
      {...props}
    />
  );
  return { onTablePress, ...(await renderScreen(Subject)) };
};

const getTable = (label) => screen.getByRole("button", { name: new RegExp(`^${label},`) });

afterEach(() => jest.restoreAllMocks());

test("a table's label gives its status, seats and minimum spend", async () => {
  await renderBrowser();
  expect(getTable("T12")).toHaveAccessibleName("T12, free, 6 seats, minimum spend 250 ₼");
});

test("the hall tabs are dense in a narrow window", async () => {
  mockWindowSize({ width: 320 });
  await renderBrowser();
  expect(screen.getByRole("tab", { name: "Terrace" })).toHaveStyle({ paddingHorizontal: 4 });
});

test("the plan labels its stairs and exits", async () => {
  const frame = { hallId: "main", x: 0, y: 0, w: 64, h: 46 };
  const features = [
    { ...frame, id: "stairs", type: "stairs", label: "Stairs" },
    { ...frame, id: "exit", type: "exit", label: "Exit" },
  ];
  await renderBrowser({ features });
  expect(screen.getAllByText(/^(Stairs|Exit)$/)).toHaveLength(2);
});

test("picking a free table reports it", async () => {
  const { user, onTablePress } = await renderBrowser();
  await user.press(getTable("T12"));
  expect(onTablePress).toHaveBeenCalledWith(TABLES[0], "free");
});

test("picking a table triggers a haptic", async () => {
  const { user, adapters } = await renderBrowser();
  await user.press(getTable("T12"));
  expect(adapters.haptics.calls).toEqual(["selection"]);
});

test("pressing a reserved table says why it cannot be picked", async () => {
  const { user, onTablePress } = await renderBrowser({ availability: [buildAvailability("T12")] });
  await user.press(getTable("T12"));
  expect(screen.getByText("T12 is already reserved for this night.")).toBeOnTheScreen();
  expect(onTablePress).not.toHaveBeenCalled();
});

test("the viewer's own hold shows as theirs", async () => {
  await renderBrowser({ availability: [HOLD], ownHoldId: "hold-1" });
  expect(getTable("T12")).toHaveAccessibleName(/^T12, held for you,/);
});

test("another guest's hold lapses without new data", async () => {
  await renderBrowser({ availability: [HOLD] });
  expect(getTable("T12")).toHaveAccessibleName(/^T12, held,/);
  await advanceTime(30000);
  expect(getTable("T12")).toHaveAccessibleName(/^T12, free,/);
});

test("it opens on the hall of the selected table", async () => {
  await renderBrowser({ selectedTableId: "S1" });
  expect(getTable("S1")).toBeSelected();
});

test("a hall's tab shows only its tables", async () => {
  const { user } = await renderBrowser();
  await user.press(screen.getByRole("tab", { name: "Terrace" }));
  expect(screen.getAllByRole("button", { name: /seats/ })).toEqual([getTable("S1")]);
});

test("the list has suggested, then free, then taken tables", async () => {
  const { user } = await renderBrowser({
    tables: [...TABLES, buildTable("T30")],
    availability: [buildAvailability("T2")],
    suggestedTableIds: ["T30"],
  });
  await user.press(screen.getByRole("button", { name: "Show as a list" }));
  const labels = screen.getAllByText(/^T\d+$/).map((label) => label.props.children);
  expect(labels).toEqual(["T30", "T9", "T12", "T2"]);
});

test("a club with no halls has an empty state", async () => {
  await renderBrowser({ halls: [] });
  expect(screen.getByText("The floor plan is on its way")).toBeOnTheScreen();
});
