import { act, screen } from "@testing-library/react-native";
import { signedIn } from "@redux/slices/sessionSlice";
import { buildAvailability, NOW } from "@tests/app/support/builders";
import { rejectAsUnreachable, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { advanceTime } from "@tests/app/support/renderScreen";
import {
  AVAILABILITY_KEY,
  createDeferredResponse,
  getButton,
  getHeading,
  HOLD_RESPONSE,
  renderWizard,
} from "@tests/app/support/renderWizard";

const OWN_HOLD = buildAvailability("T12", {
  status: "held",
  holdId: "hold-1",
  expiresAt: NOW + 300000,
});

const leaveTableStep = async (holdTable) => {
  const view = await renderWizard({ functions: holdTable && { holdTable } });
  await view.advanceSteps(2);
  const closeWizard = async () => {
    await view.pressRepeatedly("Back", 2);
    await view.press("Close");
  };
  return { ...view, closeWizard };
};

test("leaving the table step holds the table", async () => {
  const { server } = await leaveTableStep();
  expect(server.holdTable).toHaveBeenCalledWith({ businessDate: "2027-01-16", tableId: "T12" });
});

test("the next step does not wait for the hold", async () => {
  await leaveTableStep(createDeferredResponse().handler);
  expect(getHeading("Who’s coming?")).toBeOnTheScreen();
});

test("the footer counts the hold down", async () => {
  await leaveTableStep();
  await advanceTime(48000);

  expect(screen.getByText("T12 is held for you · 4:12")).toBeOnTheScreen();
});

test("the plan shows the hold as the guest's own", async () => {
  const { deliverResource, press } = await leaveTableStep();
  await deliverResource(AVAILABILITY_KEY, [OWN_HOLD]);
  await press("Back");

  expect(screen.queryByText(/Another guest/)).not.toBeOnTheScreen();
  expect(getButton("Continue")).toBeEnabled();
});

test("a hold whose reply was lost is not mistaken for another guest's", async () => {
  const { deliverResource, press } = await leaveTableStep(rejectAsUnreachable);
  await deliverResource(AVAILABILITY_KEY, [OWN_HOLD]);
  await press("Back");

  expect(getButton("Continue")).toBeEnabled();
});

test("the countdown ends when an admin books over the hold", async () => {
  const { advanceSteps, deliverResource } = await leaveTableStep();
  await advanceSteps(2);
  await deliverResource(AVAILABILITY_KEY, [buildAvailability("T12")]);

  expect(screen.queryByText(/held for you/)).not.toBeOnTheScreen();
});

test("closing the wizard releases the hold", async () => {
  const { closeWizard, server } = await leaveTableStep();
  await closeWizard();

  expect(server.releaseTableHold).toHaveBeenCalledWith({ holdId: "hold-1" });
});

test("a hold granted after closing is released", async () => {
  const response = createDeferredResponse();
  const { closeWizard, server } = await leaveTableStep(response.handler);
  await closeWizard();
  await act(async () => response.resolve(HOLD_RESPONSE));

  expect(server.releaseTableHold).toHaveBeenCalledWith({ holdId: "hold-1" });
});

test("the next user does not send the release", async () => {
  const { server, store } = await leaveTableStep();
  await act(async () => store.dispatch(signedIn({ userId: "ilqar" })));

  expect(server.releaseTableHold).not.toHaveBeenCalled();
});

test("a lapsed hold still submits", async () => {
  const { advanceSteps, press, getCurrentRoute } = await leaveTableStep();
  await advanceSteps(2);
  await advanceTime(301000);
  expect(screen.getByText("Hold ended. You can still reserve.")).toBeOnTheScreen();

  await press("Reserve T12");
  expect(getCurrentRoute().name).toBe("ReservationDetail");
});

test("a hold refused for its limit still submits", async () => {
  const { advanceSteps, press, getCurrentRoute } = await leaveTableStep(() =>
    rejectWithRefusal("holdLimitReached", "No more holds."),
  );
  await advanceSteps(2);
  await press("Reserve T12");

  expect(getCurrentRoute().name).toBe("ReservationDetail");
});

test("a hold conflict shows the server's text on the table step", async () => {
  await leaveTableStep(() => rejectWithRefusal("tableHeld", "Someone was faster."));

  expect(getHeading("Pick your table")).toBeOnTheScreen();
  expect(screen.getByText("Someone was faster.")).toBeOnTheScreen();
});
