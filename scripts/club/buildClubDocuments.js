import { LANGUAGES } from "@khazri/domain/languages";

const omitUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** A stored menu item carries the translations of its category too. */
const mergeMenuTranslations = (item, category) =>
  Object.fromEntries(
    LANGUAGES.filter(
      (language) => item.translations[language] || category.translations[language],
    ).map((language) => [
      language,
      omitUndefined({
        name: item.translations[language]?.name,
        category: category.translations[language]?.name,
      }),
    ]),
  );

const buildMenuItems = (menu) =>
  menu
    .flatMap((category) =>
      category.items.map((item) => ({
        ...item,
        category: category.name,
        translations: mergeMenuTranslations(item, category),
      })),
    )
    .map((item, sortOrder) => ({ ...item, sortOrder }));

const collectFromHalls = (halls, key) =>
  halls.flatMap((hall) => hall[key].map((element) => ({ ...element, hallId: hall.id })));

/** Returns `{ collectionName: [{ id, ...fields }] }` for the collections that `club` describes. */
export const buildClubDocuments = ({ venue, settings, halls, menu }) =>
  omitUndefined({
    settings: [
      { id: "venue", ...venue },
      ...(settings ? [{ id: "reservation", ...settings }] : []),
    ],
    halls: halls.map(({ id, name, width, height, translations }, sortOrder) => ({
      id,
      name,
      width,
      height,
      translations,
      sortOrder,
    })),
    tables: collectFromHalls(halls, "tables"),
    mapFeatures: collectFromHalls(halls, "features"),
    menuItems: menu && buildMenuItems(menu),
  });
