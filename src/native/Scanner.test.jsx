import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { AppState, PermissionsAndroid, Platform } from "react-native";
import Scanner from "./Scanner";

const mockCheckStatus = jest.fn();

// Lazy, as the library's own Camera is.
jest.mock("react-native-camera-kit", () => {
  const { lazy, useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const CameraView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ checkDeviceCameraAuthorizationStatus: mockCheckStatus }));
    return <View testID="camera" {...props} />;
  };
  return { Camera: lazy(async () => ({ default: CameraView })), CameraType: { Back: "back" } };
});

const onScan = jest.fn();
const onPermissionDenied = jest.fn();
const requestPermission = jest.spyOn(PermissionsAndroid, "request");

const renderScanner = async ({ os, isActive = true }) => {
  jest.replaceProperty(Platform, "OS", os);
  await renderAsync(
    <Scanner isActive={isActive} onScan={onScan} onPermissionDenied={onPermissionDenied} />,
  );
};

beforeEach(jest.clearAllMocks);

describe("on iOS", () => {
  test("reports a permission that was denied earlier", async () => {
    mockCheckStatus.mockResolvedValue(false);

    await renderScanner({ os: "ios" });

    expect(onPermissionDenied).toHaveBeenCalledTimes(1);
  });

  test("reports no denial while the prompt is open", async () => {
    mockCheckStatus.mockResolvedValue(-1);

    await renderScanner({ os: "ios" });

    expect(onPermissionDenied).not.toHaveBeenCalled();
  });

  test("reports a denial at the prompt", async () => {
    mockCheckStatus.mockResolvedValueOnce(-1).mockResolvedValue(false);
    await renderScanner({ os: "ios" });

    await act(() => AppState.addEventListener.mock.lastCall[1]("active"));

    expect(onPermissionDenied).toHaveBeenCalledTimes(1);
  });
});

describe("on Android", () => {
  test("reports a scanned code", async () => {
    requestPermission.mockResolvedValue("granted");
    await renderScanner({ os: "android" });

    fireEvent(screen.getByTestId("camera"), "readCode", { nativeEvent: { codeStringValue: "A7" } });

    expect(onScan).toHaveBeenCalledWith("A7");
  });

  test.each(["denied", "never_ask_again"])("reports %s and mounts no camera", async (result) => {
    requestPermission.mockResolvedValue(result);

    await renderScanner({ os: "android" });

    expect(onPermissionDenied).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId("camera")).toBeNull();
  });

  test("asks for nothing while inactive", async () => {
    await renderScanner({ os: "android", isActive: false });

    expect(requestPermission).not.toHaveBeenCalled();
  });
});
