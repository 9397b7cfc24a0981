import { render, screen } from "@testing-library/react-native";
import Gradient from "./Gradient";

test("runs from the top left corner to the bottom right", () => {
  render(<Gradient colors={["#3B86C9", "#1B1F5E"]} />);

  expect(screen.root.props).toMatchObject({ startPoint: { x: 0, y: 0 }, endPoint: { x: 1, y: 1 } });
});
