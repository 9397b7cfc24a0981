import { renderAsync, screen } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import BootSplash from "react-native-bootsplash";
import { getGenericPassword } from "react-native-keychain";
import "../../index";

jest.mock("../../firebaseConfig.json", () => ({ projectId: "khazri-club", apiKey: "key" }));
jest.mock("react-native/Libraries/ReactNative/AppRegistry", () => ({
  AppRegistry: { registerComponent: jest.fn() },
}));

// Firebase's own React Native build runs, over the keychain adapter. Only its requests are stubbed.
jest.unmock("firebase/app");
jest.unmock("firebase/auth");
jest.unmock("firebase/functions");
jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  onSnapshot: () => () => {},
}));

const [[appName, getRootComponent]] = AppRegistry.registerComponent.mock.calls;

const mountApp = async (os) => {
  jest.replaceProperty(Platform, "OS", os);
  const Root = getRootComponent();
  await renderAsync(<Root />);
  return screen.findByRole("button", { name: "Sign in" });
};

beforeEach(() => BootSplash.hide.mockClear());

test("registers the component that the native projects start", () => {
  expect(appName).toBe("Khazri");
});

test.each(["android", "ios"])("replaces the launch screen with sign-in on %s", async (os) => {
  expect(await mountApp(os)).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

test("looks for a remembered session in the keychain", async () => {
  await mountApp("ios");

  expect(getGenericPassword).toHaveBeenCalledWith({ service: "firebase:authUser:key:[DEFAULT]" });
});
