import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { connectionEstablished, connectionLost } from "@redux/slices/connectionSlice";
import { buildSettings } from "@tests/app/support/builders";
import { advanceTime, FAILED, LOADING, SHEET_ANIMATION_MS } from "@tests/app/support/renderScreen";
import {
  AVAILABILITY_KEY,
  getButton,
  getHeading,
  renderWizard,
} from "@tests/app/support/renderWizard";

const DISABLED_SETTINGS = buildSettings({ mobileReservationEnabled: false });

describe("states", () => {
  test("a skeleton shows while the availability loads", async () => {
    await renderWizard({ resources: { [AVAILABILITY_KEY]: LOADING } });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("a failed load offers Retry", async () => {
    await renderWizard({ resources: { tables: FAILED } });
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test("opening offline says that reserving needs a connection", async () => {
    await renderWizard({ isOffline: true, resources: { [AVAILABILITY_KEY]: LOADING } });
    expect(screen.getByText("Reserving a table needs a connection.")).toBeOnTheScreen();
  });

  test("going offline disables Reserve and offers Retry", async () => {
    const { fillWizard, store } = await renderWizard();
    await fillWizard();
    act(() => store.dispatch(connectionLost()));

    expect(getButton("Reserve T12")).toBeDisabled();
    expect(getButton("Retry")).toBeEnabled();
  });

  test("the draft survives a loss of connection", async () => {
    const { fillWizard, store } = await renderWizard();
    await fillWizard();
    act(() => store.dispatch(connectionLost()));
    act(() => store.dispatch(connectionEstablished()));

    expect(screen.getByText("99.00 ₼")).toBeOnTheScreen();
    expect(getButton("Reserve T12")).toBeEnabled();
  });
});

describe("booking switched off", () => {
  test("the notice replaces the steps", async () => {
    await renderWizard({ resources: { reservationSettings: DISABLED_SETTINGS } });

    expect(getHeading("Booking is paused")).toBeOnTheScreen();
    expect(screen.queryByText("Continue")).not.toBeOnTheScreen();
  });

  test("the notice calls the club", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
    const { press } = await renderWizard({ resources: { reservationSettings: DISABLED_SETTINGS } });
    await press("Call the club");

    expect(openURL).toHaveBeenCalledWith("tel:+994124040404");
  });

  test("the notice interrupts a later step, and dismissing it closes the wizard", async () => {
    const { fillWizard, deliverResource, press, getCurrentRoute } = await renderWizard();
    await fillWizard();
    await deliverResource("reservationSettings", DISABLED_SETTINGS);
    await advanceTime(SHEET_ANIMATION_MS);
    await press("Not now");
    await advanceTime(SHEET_ANIMATION_MS);

    expect(getCurrentRoute().name).toBe("Previous");
  });

  test("the draft returns when booking is switched on again", async () => {
    const { fillWizard, deliverResource } = await renderWizard();
    await fillWizard();
    await deliverResource("reservationSettings", DISABLED_SETTINGS);
    await deliverResource("reservationSettings", buildSettings());

    expect(screen.getByText("99.00 ₼")).toBeOnTheScreen();
  });
});

describe("going back", () => {
  test("the system's back action opens the previous step", async () => {
    const { advanceSteps, navigation } = await renderWizard();
    await advanceSteps(2);
    act(() => navigation.goBack());

    expect(screen.getByRole("progressbar", { name: "Step 2 of 5" })).toBeOnTheScreen();
  });

  test("what was entered is kept", async () => {
    const { advanceSteps, press, user } = await renderWizard();
    await advanceSteps(2);
    await user.type(screen.getByLabelText("Note to the club (optional)"), "Cake");
    await press("Back");
    await press("Continue");

    expect(screen.getByDisplayValue("Cake")).toBeOnTheScreen();
  });

  test("closing with only a night and a table does not ask", async () => {
    const { press, getCurrentRoute } = await renderWizard();
    await press("23:30");
    await press("Close");

    expect(getCurrentRoute().name).toBe("Previous");
  });

  test("closing with a pre-order asks first", async () => {
    const { fillWizard, press, pressRepeatedly, getCurrentRoute } = await renderWizard();
    await fillWizard();
    await pressRepeatedly("Back", 4);
    await press("Close");
    expect(getCurrentRoute().name).toBe("Subject");

    await press("Leave");
    await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
  });
});
