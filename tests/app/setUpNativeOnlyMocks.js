// These libraries throw on import without their native module. Only src/native imports them.
jest.mock("@adrianso/react-native-device-brightness", () => ({
  getBrightnessLevel: jest.fn(),
  setBrightnessLevel: jest.fn(),
}));
jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@sayem314/react-native-keep-awake", () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }));
jest.mock("react-native-camera-kit", () => ({ Camera: "Camera", CameraType: { Back: "back" } }));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));
jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "KeystoreAESGCM_NoAuth" },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
