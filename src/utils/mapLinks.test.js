import { buildAppleMapsUrl, buildDirectionsUrl, buildMapWidgetUrl } from "./mapLinks";

const venue = { latitude: 40.3661, longitude: 49.8372 };

test("the widget URL has the longitude first", () => {
  expect(buildMapWidgetUrl(venue)).toBe(
    "https://yandex.ru/map-widget/v1/?ll=49.8372,40.3661&z=16&pt=49.8372,40.3661",
  );
});

test("the directions URL has the latitude first", () => {
  expect(buildDirectionsUrl(venue)).toBe("https://yandex.ru/maps/?rtext=~40.3661,49.8372");
});

test("the Apple Maps URL has the venue as its destination", () => {
  expect(buildAppleMapsUrl(venue)).toBe("https://maps.apple.com/?daddr=40.3661,49.8372");
});
