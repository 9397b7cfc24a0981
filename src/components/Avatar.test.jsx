import { fireEvent, render, screen } from "@testing-library/react-native";
import Avatar from "./Avatar";

test("shows the initials of the first two words without a photo", () => {
  render(<Avatar name=" Əli  İsmayılov oğlu" />);

  expect(screen.getByText("Əİ")).toBeOnTheScreen();
});

test("falls back to initials when the photo fails to load", () => {
  render(<Avatar name="Leyla Məmmədova" photoUrl="data:image/jpeg;base64," />);

  fireEvent(screen.getByRole("img"), "error");

  expect(screen.getByText("LM")).toBeOnTheScreen();
});
