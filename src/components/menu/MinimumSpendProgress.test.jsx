import { render, screen } from "@testing-library/react-native";
import MinimumSpendProgress from "./MinimumSpendProgress";

test("shows the shortfall", () => {
  render(<MinimumSpendProgress subtotal={22500} minSpend={25000} />);
  expect(screen.getByText("25 ₼ to the minimum spend")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 90 });
});

test("says when the minimum spend is reached", () => {
  render(<MinimumSpendProgress subtotal={25000} minSpend={25000} />);
  expect(screen.getByText("Minimum spend reached")).toBeOnTheScreen();
});

test("renders nothing without a minimum spend", () => {
  render(<MinimumSpendProgress subtotal={9000} minSpend={0} />);
  expect(screen.queryByRole("progressbar")).toBeNull();
});
