import { getAnnouncementLink, getReservationLink, parseLink, QUEUE_LINK } from "./linking";

test("parses a reservation link", () => {
  expect(parseLink(getReservationLink("aB3_x-9"))).toEqual({
    name: "ReservationDetail",
    params: { reservationId: "aB3_x-9" },
  });
});

test("parses an announcement link", () => {
  expect(parseLink(getAnnouncementLink("jazz"))).toEqual({
    name: "AnnouncementDetail",
    params: { announcementId: "jazz" },
  });
});

test.each([QUEUE_LINK, "khazri://queue/", "KHAZRI://Queue", "khazri://queue?source=poster"])(
  "parses %s as the Queue tab",
  (url) => {
    expect(parseLink(url)).toEqual({ name: "Tabs", params: { screen: "Queue" }, pop: true });
  },
);

test("passes no query parameter to the screen", () => {
  expect(parseLink("khazri://reservations/r1?isNew=true").params).toEqual({ reservationId: "r1" });
});

test.each([
  null,
  "",
  "khazri://",
  "khazri://members/leyla",
  "khazri://queue/1",
  "khazri://reservations",
  "khazri://reservations/a/b",
  "khazri://reservations/..",
  "khazri://reservations/%E0%A4%A",
  "khazri://announcements/__name__",
  `khazri://announcements/${"a".repeat(129)}`,
  "https://example.com/queue",
])("ignores %p", (url) => {
  expect(parseLink(url)).toBeNull();
});
