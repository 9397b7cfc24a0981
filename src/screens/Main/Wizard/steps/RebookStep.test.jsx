import { screen } from "@testing-library/react-native";
import { getResourceKey } from "@redux/resourceKey";
import {
  buildAvailability,
  buildMenuItem,
  buildReservation,
  buildTable,
  parseBakuTime,
} from "@tests/app/support/builders";
import {
  AVAILABILITY_KEY,
  getButton,
  getHeading,
  renderWizard,
} from "@tests/app/support/renderWizard";

const SOURCE_KEY = getResourceKey("reservation", { reservationId: "reservation-1" });

const openBookAgain = (resources) =>
  renderWizard({
    params: { sourceReservationId: "reservation-1" },
    resources: {
      [SOURCE_KEY]: buildReservation({
        status: "billCompleted",
        startAt: parseBakuTime("2027-01-09 23:30"),
      }),
      ...resources,
    },
  });

const T12_TAKEN_TONIGHT = { [AVAILABILITY_KEY]: [buildAvailability("T12")] };

test("a night and Reserve repeat the table, time, party and order", async () => {
  const { press, server } = await openBookAgain();
  await press("Mon 18 Jan");
  await press("Reserve T12");

  expect(server.createReservation.mock.calls[0][0]).toMatchObject({
    tableId: "T12",
    startAt: "2027-01-18T19:30:00.000Z",
    guests: 4,
    orderLines: [{ menuItemId: "prosecco", qty: 2 }],
  });
});

test("unchanged terms are confirmed", async () => {
  await openBookAgain();
  expect(screen.getByText("Same table, same order, same prices.")).toBeOnTheScreen();
});

test("a new price is stated beside the old one", async () => {
  await openBookAgain({ menuItems: [buildMenuItem({ price: 9500 })] });
  expect(screen.getByText("Prosecco: 95 ₼ (was 90 ₼)")).toBeOnTheScreen();
});

test("an item that left the menu is stated", async () => {
  await openBookAgain({ menuItems: [] });
  expect(screen.getByText("Prosecco: not available now")).toBeOnTheScreen();
});

test("the first night on which the table is free is selected", async () => {
  await openBookAgain(T12_TAKEN_TONIGHT);
  expect(getButton("Sun 17 Jan")).toBeSelected();
});

test("on a night when the table is taken, another one takes the same order", async () => {
  const { press } = await openBookAgain(T12_TAKEN_TONIGHT);
  await press("Sat 16 Jan, Tonight, T12 taken");
  await press("Pick another table");
  await press(/^Switch to T11/);
  await press("Continue");

  expect(screen.getByText("198.00 ₼")).toBeOnTheScreen();
  expect(getButton("Reserve T11")).toBeEnabled();
});

test("Edit opens the steps", async () => {
  const { press } = await openBookAgain();
  await press("Edit");

  expect(getHeading("When are you coming?")).toBeOnTheScreen();
});

test("a table that no longer exists opens the steps with an explanation", async () => {
  await openBookAgain({ tables: [buildTable("T11")] });
  expect(screen.getByText(/^T12 is no longer on the plan/)).toBeOnTheScreen();
});

test("a missing reservation opens an empty wizard", async () => {
  await openBookAgain({ [SOURCE_KEY]: null });
  expect(getHeading("When are you coming?")).toBeOnTheScreen();
});
