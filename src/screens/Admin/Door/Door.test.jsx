import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getResourceKey } from "@redux/resourceKey";
import { buildManagerProfile, buildReservation, parseBakuTime } from "@tests/app/support/builders";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { advanceTime, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import Door from "./Door";

const reservationId = "reservation-1";
const seatedReservation = buildReservation({
  status: "seated",
  checkedInAt: parseBakuTime("2027-01-16 23:05"),
});

const acceptCode = () => ({ reservationId });
const getHeading = (name) => screen.getByRole("heading", { name });
const getButton = (name) => screen.getByRole("button", { name });

const renderDoor = async (checkIn, { reservations = [seatedReservation], ...options } = {}) => {
  const functions = mockFunctions({ checkInReservation: checkIn, undoCheckIn: () => ({}) });
  const Scanner = jest.fn(() => null);
  const getScannerProps = () => Scanner.mock.lastCall[0];
  const result = await renderScreen(Door, {
    adapters: { ...createFakeAdapters(), Scanner },
    resources: {
      profile: buildManagerProfile(),
      [getResourceKey("nightReservations", { businessDate: "2027-01-16" })]: reservations,
    },
    ...options,
  });
  return {
    ...result,
    ...functions,
    scanCode: (code = "qr-token-1") => act(async () => getScannerProps().onScan(code)),
    denyCamera: () => act(async () => getScannerProps().onPermissionDenied()),
  };
};

describe("answers", () => {
  test("an accepted code names the party, its table and its size", async () => {
    const { scanCode } = await renderDoor(acceptCode);
    await scanCode();
    expect(screen.getByText("Checked in at 23:05")).toBeOnTheScreen();
    expect(screen.getByText("Leyla Məmmədova")).toBeOnTheScreen();
    expect(screen.getByLabelText("Main: T12")).toBeOnTheScreen();
    expect(screen.getByLabelText("Guests: 4")).toBeOnTheScreen();
  });

  test.each([
    ["alreadyCheckedIn", "Already in", "warning"],
    ["notConfirmed", "Not confirmed", "warning"],
    ["wrongNight", "Wrong night", "error"],
    ["reservationCancelled", "Cancelled", "error"],
    ["billPaid", "Paid", "success"],
    ["unknownCode", "Unknown code", "error"],
    ["ambiguousCode", "Several matches", "warning"],
    ["tableTaken", "Not checked in", "error"],
  ])("%s reads %s, with the %s haptic", async (errorCode, title, haptic) => {
    const { scanCode, adapters } = await renderDoor(() => rejectWithRefusal(errorCode, "Reason."));
    await scanCode();
    expect(getHeading(title)).toBeOnTheScreen();
    expect(adapters.haptics.calls).toEqual([haptic]);
  });

  test("an unknown code is shown, so that a typo can be seen", async () => {
    const { scanCode } = await renderDoor(() => rejectWithRefusal("unknownCode", "Unknown."));
    await scanCode("HJ47CX");
    expect(screen.getByText("HJ47CX")).toBeOnTheScreen();
  });

  test.each(["unknownCode", "ambiguousCode"])("%s leads to the night list", async (errorCode) => {
    const door = await renderDoor(() => rejectWithRefusal(errorCode, "Reason."));
    await door.scanCode();
    await door.user.press(getButton("Open the list"));
    expect(door.getCurrentRoute().name).toBe("Night");
  });

  test("a party whose table is taken leads to the floor map", async () => {
    const door = await renderDoor(() =>
      rejectWithRefusal("tableTaken", "Taken.", { reservationId }),
    );
    await door.scanCode();
    await door.user.press(getButton("Floor map"));
    expect(door.getCurrentRoute()).toMatchObject({
      name: "NightMap",
      params: { businessDate: "2027-01-16" },
    });
  });

  test("shows progress until the server answers", async () => {
    const { scanCode } = await renderDoor(() => new Promise(() => {}));
    await scanCode();
    expect(screen.getByText("Checking…")).toBeOnTheScreen();
  });
});

describe("the next guest", () => {
  test("a result clears itself after 8 seconds", async () => {
    const { scanCode } = await renderDoor(acceptCode);
    await scanCode();
    await advanceTime(8000);
    expect(screen.queryByRole("heading", { name: "Welcome in" })).toBeNull();
  });

  test("a result that needs a decision stays", async () => {
    const { scanCode } = await renderDoor(() => rejectWithRefusal("notConfirmed", "Pending."));
    await scanCode();
    await advanceTime(60000);
    expect(getButton("Confirm and check in")).toBeOnTheScreen();
  });

  test("another code is checked while a result is on screen", async () => {
    const { scanCode, checkInReservation } = await renderDoor(acceptCode);
    await scanCode("first");
    await scanCode("second");
    expect(checkInReservation).toHaveBeenCalledTimes(2);
  });

  test("a code held in front of the camera is checked once", async () => {
    const { scanCode, checkInReservation } = await renderDoor(acceptCode);
    for (let second = 0; second < 15; second += 1) {
      await scanCode();
      await advanceTime(1000);
    }
    expect(checkInReservation).toHaveBeenCalledTimes(1);
  });

  test("a code that returns later is checked again", async () => {
    const { scanCode, checkInReservation } = await renderDoor(acceptCode);
    await scanCode();
    await advanceTime(8000);
    await scanCode();
    expect(checkInReservation).toHaveBeenCalledTimes(2);
  });

  test("the last result can be reopened to undo it", async () => {
    const { scanCode, user, undoCheckIn } = await renderDoor(acceptCode);
    await scanCode();
    await advanceTime(8000);
    await user.press(getButton(/Last check: Welcome in/));
    await user.press(getButton("Undo check-in"));
    expect(undoCheckIn).toHaveBeenCalledWith(expect.objectContaining({ reservationId }));
  });
});

describe("without the server", () => {
  test("an offline scan is looked up in the last loaded list", async () => {
    const { scanCode } = await renderDoor(acceptCode, { isOffline: true });
    await scanCode();
    expect(getHeading("Cannot check now")).toBeOnTheScreen();
    expect(screen.getByTestId("code-matches")).toHaveTextContent(/Leyla Məmmədova/);
  });

  test("says when no list was ever loaded", async () => {
    const { scanCode } = await renderDoor(acceptCode, { isOffline: true, reservations: LOADING });
    await scanCode();
    expect(screen.getByText("Tonight’s list hasn’t been loaded on this phone.")).toBeOnTheScreen();
  });

  test("a retry repeats the request with its clientRequestId", async () => {
    const { scanCode, user, checkInReservation } = await renderDoor(rejectAsUnreachable);
    await scanCode();
    await user.press(getButton("Retry"));
    const [[firstRequest], [secondRequest]] = checkInReservation.mock.calls;
    expect(secondRequest).toEqual(firstRequest);
  });

  test("an unanswered code that returns 15 minutes later is a new scan", async () => {
    const { scanCode, user, checkInReservation } = await renderDoor(rejectAsUnreachable);
    await scanCode();
    await user.press(getButton("Next guest"));
    await advanceTime(15 * 60000);
    await scanCode();
    const [[firstRequest], [secondRequest]] = checkInReservation.mock.calls;
    expect(secondRequest.clientRequestId).not.toBe(firstRequest.clientRequestId);
  });
});

test("a typed code is sent in its normal form", async () => {
  const { user, checkInReservation } = await renderDoor(acceptCode);
  await user.paste(screen.getByLabelText("Entry code"), "hj4-7cd");
  await user.press(getButton("Check the code"));
  expect(checkInReservation.mock.lastCall[0].scannedCode).toBe("HJ47CD");
});

test("a party from the list is checked in without a scan", async () => {
  await renderDoor(acceptCode, { params: { reservationId } });
  expect(getHeading("Welcome in")).toBeOnTheScreen();
});

test("a check-in from the list returns to the list", async () => {
  const { user, getCurrentRoute } = await renderDoor(acceptCode, { params: { reservationId } });
  await user.press(getButton("Next guest"));
  expect(getCurrentRoute().name).toBe("Previous");
});

test("a denied camera offers the settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const { denyCamera, user } = await renderDoor(acceptCode);
  await denyCamera();
  await user.press(getButton("Open Settings"));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("keeps the display on", async () => {
  const { adapters } = await renderDoor(acceptCode);
  expect(adapters.keepAwake.activeCount).toBe(1);
});
