import { screen } from "@testing-library/react-native";
import { buildAvailability, buildManagerProfile, buildTable } from "@tests/app/support/builders";
import {
  AVAILABILITY_KEY,
  getButton,
  getHeading,
  renderWizard,
  WIZARD_TABLES,
} from "@tests/app/support/renderWizard";

const openTableStep = async (options) => {
  const view = await renderWizard(options);
  await view.advanceSteps(1);
  return view;
};

test("Continue needs a table", async () => {
  await openTableStep({ params: undefined });
  expect(getButton("Continue")).toBeDisabled();
});

test("a new minimum spend shows at once", async () => {
  const { deliverResource } = await openTableStep();
  await deliverResource("tables", [buildTable("T12", { minSpend: 30000 })]);

  expect(screen.getByText("Minimum spend 300 ₼")).toBeOnTheScreen();
});

test("a table that is taken meanwhile must be replaced", async () => {
  const { deliverResource } = await openTableStep();
  await deliverResource(AVAILABILITY_KEY, [buildAvailability("T12")]);

  expect(getButton("Continue")).toBeDisabled();
  expect(getButton("Switch to T11: Main, 6 seats, from 250 ₼")).toBeOnTheScreen();
});

test("a table that the club removes must be replaced", async () => {
  const { deliverResource } = await openTableStep();
  await deliverResource("tables", [buildTable("T11")]);

  expect(screen.getByText("T12 isn’t available on Sat 16 Jan")).toBeOnTheScreen();
});

test("with no table left, other nights are offered", async () => {
  const { deliverResource, press } = await openTableStep();
  await deliverResource(
    AVAILABILITY_KEY,
    WIZARD_TABLES.map(({ id }) => buildAvailability(id)),
  );
  await press("See other nights");

  expect(getHeading("When are you coming?")).toBeOnTheScreen();
});

test("an admin can continue with a blocked table", async () => {
  await openTableStep({
    resources: {
      profile: buildManagerProfile(),
      [AVAILABILITY_KEY]: [buildAvailability("T12", { status: "unavailable" })],
    },
  });
  expect(getButton("Continue")).toBeEnabled();
});
