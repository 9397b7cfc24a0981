import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import Notice from "./Notice";

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

test("reads an error to a VoiceOver user", () => {
  render(<Notice tone="danger" message="Wrong password." />);
  expect(announce).toHaveBeenCalledWith("Wrong password.", { queue: true });
});

test("does not interrupt with guidance", () => {
  render(<Notice message="Arrive by 23:30." />);
  expect(announce).not.toHaveBeenCalled();
});
