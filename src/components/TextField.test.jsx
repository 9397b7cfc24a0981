import { render, screen, userEvent } from "@testing-library/react-native";
import TextField from "./TextField";

test("hides a password at first", () => {
  render(<TextField label="Password" isSecure />);

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
});

test("reveals a password on request", async () => {
  render(<TextField label="Password" isSecure />);

  await userEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("replaces its hint with an error alert", () => {
  render(<TextField label="Amount" hint="Up to 500" error="Enter an amount." />);

  expect(screen.getByRole("alert")).toHaveTextContent("Enter an amount.");
  expect(screen.queryByText("Up to 500")).toBeNull();
});
