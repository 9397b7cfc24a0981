// Yandex takes longitude first in `ll` and `pt`, and latitude first in `rtext`.

const STREET_ZOOM = 16;

const buildPinQuery = ({ latitude, longitude }) =>
  `ll=${longitude},${latitude}&z=${STREET_ZOOM}&pt=${longitude},${latitude}`;

export const buildMapWidgetUrl = (venue) =>
  `https://yandex.ru/map-widget/v1/?${buildPinQuery(venue)}`;

/** A route from wherever the link is opened, so it also serves for sharing. */
export const buildDirectionsUrl = ({ latitude, longitude }) =>
  `https://yandex.ru/maps/?rtext=~${latitude},${longitude}`;

export const buildAppleMapsUrl = ({ latitude, longitude }) =>
  `https://maps.apple.com/?daddr=${latitude},${longitude}`;
