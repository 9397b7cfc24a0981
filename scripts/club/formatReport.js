import { formatMoney } from "@khazri/domain/money";

const formatPrice = (amount) => formatMoney(amount, "en");

const formatBounds = ({ x, y, w, h }) => `${w} × ${h} at ${x}, ${y}`;

const formatTranslations = ({ translations }) =>
  Object.entries(translations)
    .map(([language, fields]) => ` [${language}: ${Object.values(fields).join(", ")}]`)
    .join("");

const formatVenue = (venue) =>
  `Venue: ${venue.name}, ${venue.address}, ${venue.phone}, ` +
  `at ${venue.latitude}, ${venue.longitude}${formatTranslations(venue)}`;

const formatSetting = ([name, value]) => `Setting ${name}: ${JSON.stringify(value)}`;

const formatTable = (table) =>
  `  Table ${table.id}: ${table.label}, ${table.kind}, ${table.shape}, ${table.seats} seats, ` +
  `minimum ${formatPrice(table.minSpend)}, ${table.status}, ${formatBounds(table)}`;

const formatFeature = (feature) =>
  `  Feature ${feature.id}: ${feature.label}, ${feature.type}, ` +
  `${formatBounds(feature)}${formatTranslations(feature)}`;

const formatHall = (hall) => [
  `Hall ${hall.id}: ${hall.name}, ${hall.width} × ${hall.height}${formatTranslations(hall)}`,
  ...hall.tables.map(formatTable),
  ...hall.features.map(formatFeature),
];

const formatMenuItem = (item) =>
  `  Item ${item.id}: ${item.name}, ${item.icon}, ${formatPrice(item.price)}, ` +
  `${item.available ? "available" : "sold out"}${formatTranslations(item)}`;

const formatCategory = (category) => [
  `Category: ${category.name}${formatTranslations(category)}`,
  ...category.items.map(formatMenuItem),
];

/** Returns every parsed value of `club` as text. */
export const formatClub = ({ venue, settings = {}, halls, menu = [] }) =>
  [
    formatVenue(venue),
    ...Object.entries(settings).map(formatSetting),
    ...halls.flatMap(formatHall),
    ...menu.flatMap(formatCategory),
  ].join("\n");

const formatChange = ({ action, collectionName, id, fields }) => {
  const fieldList = action === "update" ? ` (${Object.keys(fields).join(", ")})` : "";
  return `${action} ${collectionName}/${id}${fieldList}`;
};

/** Returns one line per change of importClub, then the total. */
export const formatChanges = (changes, { isDryRun }) => {
  if (changes.length === 0) {
    return "The stored club already matches the file. Nothing was written.";
  }
  const summary = isDryRun
    ? `Dry run: ${changes.length} document(s) would change. Nothing was written.`
    : `${changes.length} document(s) changed.`;
  return [...changes.map(formatChange), summary].join("\n");
};
