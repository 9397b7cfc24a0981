import { render, screen } from "@testing-library/react-native";
import Barcode from "./Barcode";

test("draws Code 128 in the given size and colours", () => {
  render(
    <Barcode value="2701" width={240} height={64} color="#1B1A17" backgroundColor="#F7F3EA" />,
  );

  expect(screen.root.props).toMatchObject({
    format: "CODE_128",
    value: "2701",
    foregroundColor: "#1B1A17",
    background: "#F7F3EA",
    style: { width: 240, height: 64 },
  });
});
