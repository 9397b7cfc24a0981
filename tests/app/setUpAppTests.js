import "@shopify/flash-list/jestSetup";
import i18n from "@i18n/i18n";
import "./failOnConsoleOutput";
import { NOW } from "./support/builders";

// The two ways in which a screen reaches the server; see support/mockFunctions.js.
jest.mock("@api/callFunction", () => ({ __esModule: true, default: jest.fn() }));
jest.mock("firebase/app", () => ({ initializeApp: jest.fn() }));
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => ({}));
jest.mock("firebase/functions", () => ({}));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.requireMock("@api/callFunction").default.mockReset();
  i18n.changeLanguage("en");
});
