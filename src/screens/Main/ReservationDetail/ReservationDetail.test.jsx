import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { buildManagerProfile, buildReservation, parseBakuTime } from "@tests/app/support/builders";
import {
  renderReservationScreen,
  RESERVATION_KEY,
} from "@tests/app/support/renderReservationScreen";
import { FAILED, LOADING } from "@tests/app/support/renderScreen";
import ReservationDetail from "./ReservationDetail";

const PAID_FIELDS = { status: "billCompleted", barcode: "482019375512" };

const renderDetail = (overrides, options) =>
  renderReservationScreen(ReservationDetail, buildReservation(overrides), options);

const queryButton = (name) => screen.queryByRole("button", { name });

test("encodes only the token in the QR code", async () => {
  await renderDetail();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe("qr-token-1");
});

test.each(["confirmed", "seated"])(
  "shows the entry code and no barcode when %s",
  async (status) => {
    await renderDetail({ status });
    expect(screen.getByText("7KQ2MX")).toBeOnTheScreen();
    expect(screen.queryByTestId("barcode")).toBeNull();
  },
);

test.each(["pending", "cancelled", "noShow"])("shows no entry code when %s", async (status) => {
  await renderDetail({ status, cancelledBy: "guest" });
  expect(screen.queryByTestId("entry-qr")).toBeNull();
});

test("replaces the QR code with the barcode when the bill is completed", async () => {
  const { deliverResource } = await renderDetail({ status: "seated" });
  await deliverResource(RESERVATION_KEY, buildReservation(PAID_FIELDS));
  expect(screen.getByText("4820 1937 5512")).toBeOnTheScreen();
  expect(screen.getByText("Not a fiscal receipt")).toBeOnTheScreen();
  expect(screen.queryByTestId("entry-qr")).toBeNull();
});

test("gives the payment time instead of the re-entry hint on a later night", async () => {
  await renderDetail({
    ...PAID_FIELDS,
    startAt: parseBakuTime("2027-01-08 23:00"),
    completedAt: parseBakuTime("2027-01-09 02:41"),
  });
  expect(screen.getByText("Paid on 9 Jan, 02:41")).toBeOnTheScreen();
});

test("says what happens next while pending", async () => {
  await renderDetail({ status: "pending" });
  expect(screen.getByText(/as soon as the club confirms/)).toBeOnTheScreen();
});

test.each([
  ["guest", /You cancelled/],
  ["club", /The club cancelled/],
  ["system", /didn’t confirm it in time/],
])("explains a cancellation by the %s", async (cancelledBy, expected) => {
  await renderDetail({ status: "cancelled", cancelledBy });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("quotes the club's reason", async () => {
  await renderDetail({ status: "cancelled", cancelledBy: "club", cancellationReason: "Flooded" });
  expect(screen.getByText("“Flooded”")).toBeOnTheScreen();
});

test("says how long the table was kept for a no-show", async () => {
  await renderDetail({ status: "noShow" });
  expect(screen.getByText(/We kept the table until 00:00/)).toBeOnTheScreen();
});

test("gives the least that the guest will pay", async () => {
  await renderDetail();
  expect(screen.getByText(/250 ₼ minimum spend, expect at least 275 ₼/)).toBeOnTheScreen();
});

test("announces a new booking", async () => {
  await renderDetail({}, { params: { isNew: true } });
  expect(screen.getByText("The table is yours")).toBeOnTheScreen();
});

test("does not tell an admin that a guest's new table is theirs", async () => {
  await renderDetail(
    { userId: null },
    { params: { isNew: true }, resources: { profile: buildManagerProfile() } },
  );
  expect(screen.getByText("Table reserved")).toBeOnTheScreen();
});

test("opens the full-screen code from the QR code", async () => {
  const { user, getCurrentRoute } = await renderDetail();
  await user.press(queryButton("Enlarge entry code 7KQ2MX"));
  expect(getCurrentRoute().name).toBe("EntryCode");
});

test("shares the time, table, address and map link, and no code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { user } = await renderDetail();
  await user.press(queryButton("Share"));
  expect(share).toHaveBeenCalledWith({
    message: [
      "Join me at Xəzri",
      "Sat 16 Jan · 23:00",
      "Main, table T12",
      "Neftçilər prospekti",
      "https://yandex.ru/maps/?rtext=~40.3661,49.8372",
    ].join("\n"),
  });
});

test.each([PAID_FIELDS, { status: "cancelled", cancelledBy: "club" }, { status: "noShow" }])(
  "books a $status reservation again",
  async (fields) => {
    const { user, getCurrentRoute } = await renderDetail(fields);
    await user.press(queryButton("Book this table again"));
    expect(getCurrentRoute()).toMatchObject({
      name: "Wizard",
      params: { sourceReservationId: "reservation-1" },
    });
  },
);

test("shows the cached code offline and offers Retry instead of changes", async () => {
  await renderReservationScreen(ReservationDetail, LOADING, {
    resources: { activeReservations: [buildReservation()] },
    isOffline: true,
  });
  expect(screen.getByTestId("entry-qr")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(queryButton("Retry")).toBeOnTheScreen();
  expect(queryButton("Cancel reservation")).toBeNull();
});

test("shows a skeleton while loading", async () => {
  await renderReservationScreen(ReservationDetail, LOADING);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("offers a retry after a failure", async () => {
  await renderReservationScreen(ReservationDetail, FAILED);
  expect(queryButton("Retry")).toBeOnTheScreen();
});

test("says when the reservation does not exist", async () => {
  await renderReservationScreen(ReservationDetail, null);
  expect(screen.getByText("Reservation not found")).toBeOnTheScreen();
});
