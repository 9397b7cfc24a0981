import { screen } from "@testing-library/react-native";
import {
  buildAvailability,
  buildManagerProfile,
  buildSettings,
  parseBakuTime,
} from "@tests/app/support/builders";
import { advanceTime } from "@tests/app/support/renderScreen";
import {
  AVAILABILITY_KEY,
  getButton,
  renderWizard,
  WIZARD_TABLES,
} from "@tests/app/support/renderWizard";

const FULL_NIGHT = WIZARD_TABLES.map(({ id }) => buildAvailability(id));
const CLOSED_TONIGHT = buildSettings({ closedDates: ["2027-01-16"] });

test("the map's night and table are preset, at 23:00", async () => {
  await renderWizard({ params: { businessDate: "2027-01-18", tableId: "T11" } });

  expect(screen.getByText("Mon 18 Jan · 23:00")).toBeOnTheScreen();
  expect(screen.getByText("Main · T11 · from 250 ₼")).toBeOnTheScreen();
});

test("without params the first night with a free table is selected", async () => {
  await renderWizard({ params: undefined, resources: { [AVAILABILITY_KEY]: FULL_NIGHT } });
  expect(getButton("Sun 17 Jan")).toBeSelected();
});

test("another night keeps a picked time", async () => {
  const { press } = await renderWizard();
  await press("01:30");
  await press("Mon 18 Jan");

  expect(screen.getByText("Mon 18 Jan · 01:30 (Tue)")).toBeOnTheScreen();
});

test("another night does not keep a default time that suited only tonight", async () => {
  jest.setSystemTime(parseBakuTime("2027-01-17 01:00"));
  const { press } = await renderWizard();
  await press("Mon 18 Jan");

  expect(screen.getByText("Mon 18 Jan · 23:00")).toBeOnTheScreen();
});

test("a night whose last start time passes offers the next nights", async () => {
  jest.setSystemTime(parseBakuTime("2027-01-17 03:29"));
  await renderWizard();
  await advanceTime(75000);

  expect(screen.getByText("Booking is over for Sat 16 Jan")).toBeOnTheScreen();
  expect(getButton("Continue")).toBeDisabled();
});

test("a full night is marked and cannot be continued", async () => {
  await renderWizard({ resources: { [AVAILABILITY_KEY]: FULL_NIGHT } });

  expect(getButton("Sat 16 Jan, Tonight, Full")).toBeOnTheScreen();
  expect(getButton("Continue")).toBeDisabled();
});

test("a closed night offers the next nights", async () => {
  const { user } = await renderWizard({ resources: { reservationSettings: CLOSED_TONIGHT } });
  expect(screen.getByText("The club is closed on Sat 16 Jan")).toBeOnTheScreen();

  await user.press(screen.getByText("Sun 17 Jan"));
  expect(screen.getByText("Sun 17 Jan · 23:00")).toBeOnTheScreen();
});

test("an admin can continue on a closed night", async () => {
  await renderWizard({
    resources: { reservationSettings: CLOSED_TONIGHT, profile: buildManagerProfile() },
  });
  expect(getButton("Continue")).toBeEnabled();
});

test("a preset table that is taken meanwhile raises the warning", async () => {
  const { deliverResource } = await renderWizard();
  await deliverResource(AVAILABILITY_KEY, [buildAvailability("T12")]);

  expect(screen.getByText("T12 is taken on Sat 16 Jan")).toBeOnTheScreen();
});
