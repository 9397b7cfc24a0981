import { screen } from "@testing-library/react-native";
import {
  buildAvailability,
  buildManagerProfile,
  buildReservation,
  parseBakuTime,
} from "@tests/app/support/builders";
import { AVAILABILITY_KEY, getButton, renderWizard } from "@tests/app/support/renderWizard";

const openConfirmStep = async (resources) => {
  const view = await renderWizard({ resources });
  await view.fillWizard();
  return view;
};

test("the least to pay includes the minimum spend and its service charge", async () => {
  await openConfirmStep();
  expect(screen.getByText("at least 275 ₼")).toBeOnTheScreen();
});

test("the footer gives the least to pay instead of a lower total", async () => {
  await openConfirmStep();
  expect(screen.getByText("Expect at least 275 ₼")).toBeOnTheScreen();
});

test("the cancellation deadline is stated", async () => {
  await openConfirmStep();
  expect(screen.getByText("Cancel until 21:00. We keep the table until 00:00.")).toBeOnTheScreen();
});

test("the deadline of a later night has its date", async () => {
  const { fillWizard } = await renderWizard({
    params: { businessDate: "2027-01-18", tableId: "T12" },
  });
  await fillWizard();

  expect(screen.getByText(/^Cancel until 18 Jan, 21:00/)).toBeOnTheScreen();
});

test("a table that the guest already has that night is pointed out", async () => {
  await openConfirmStep({
    activeReservations: [buildReservation({ tableId: "T4", tableLabel: "T4" })],
  });
  expect(screen.getByText(/^You already have T4 that night/)).toBeOnTheScreen();
});

test("a deadline that has passed is a warning", async () => {
  jest.setSystemTime(parseBakuTime("2027-01-16 21:01"));
  await openConfirmStep();

  expect(screen.getByText(/^The cancellation deadline \(21:00\) has passed/)).toBeOnTheScreen();
});

test("a table that is taken meanwhile leaves the decision to the server", async () => {
  const { deliverResource } = await openConfirmStep();
  await deliverResource(AVAILABILITY_KEY, [buildAvailability("T12")]);

  expect(getButton("Reserve T12")).toBeEnabled();
});

test("restricted staff get no bill controls", async () => {
  await openConfirmStep({ profile: buildManagerProfile({ isRestricted: true }) });
  expect(screen.queryByText("Cancel the service charge")).not.toBeOnTheScreen();
});

test("a manager's adjustments are sent with the reduced total", async () => {
  const { user, press, server } = await openConfirmStep({ profile: buildManagerProfile() });
  await user.press(screen.getByRole("switch", { name: "Cancel the service charge" }));
  await press(/^Discount/);
  await user.paste(screen.getByLabelText("Amount"), "12,50");
  await press("Apply");
  await press("Reserve T12");

  expect(server.createReservation.mock.calls[0][0]).toMatchObject({
    serviceChargeCancelled: true,
    discount: 1250,
    expectedTotal: 7750,
  });
});

test("a preset discount is a percentage of the subtotal", async () => {
  const { press, server } = await openConfirmStep({ profile: buildManagerProfile() });
  await press(/^Discount/);
  await press("10%");
  await press("Apply");
  await press("Reserve T12");

  expect(server.createReservation.mock.calls[0][0]).toMatchObject({ discount: 900 });
});
