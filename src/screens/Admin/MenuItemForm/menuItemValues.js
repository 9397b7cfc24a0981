import * as v from "valibot";
import { MAX_CATEGORY_LENGTH, MENU_ICONS, menuItemSchema } from "@khazri/domain/clubSchemas";
import { MAX_NAME_LENGTH } from "@khazri/domain/fieldSchemas";
import { getTranslatedField, LANGUAGES } from "@khazri/domain/languages";
import { createMoneyInputSchema } from "@khazri/domain/money";
import {
  createTranslatedEntries,
  getInputName,
  mapInputs,
} from "@components/admin/translatedFields";

/** The form's `category` names an existing category, or is null while a new one is typed. */
export const createMenuItemFormSchema = (defaultLanguage) =>
  v.lazy((values) =>
    v.object({
      ...createTranslatedEntries(values, { name: MAX_NAME_LENGTH }, defaultLanguage),
      ...(values.category === null &&
        createTranslatedEntries(values, { category: MAX_CATEGORY_LENGTH }, defaultLanguage)),
      ...v.pick(menuItemSchema, ["icon", "available"]).entries,
      category: v.nullable(v.string()),
      price: createMoneyInputSchema(),
    }),
  );

/** Each language's input starts with the name that its readers see. */
export const toFormValues = ({ menuItem, menuItems, formatMoneyInput }) => {
  const template = menuItem ?? menuItems[0];
  return {
    ...mapInputs("name", (language) =>
      menuItem ? getTranslatedField(menuItem, "name", language) : "",
    ),
    ...mapInputs("category", () => ""),
    category: template?.category ?? null,
    icon: template?.icon ?? MENU_ICONS[0],
    price: menuItem ? formatMoneyInput(menuItem.price) : "",
    available: menuItem?.available ?? true,
  };
};

const listTypedTexts = (values, fieldName) =>
  LANGUAGES.map((language) => values[getInputName(fieldName, language)]);

/** Returns the plain `category`, which groups the menu, and its text in each language. */
const getCategoryTexts = (values, menuItems) => {
  if (values.category === null) {
    const categories = listTypedTexts(values, "category");
    return { category: categories.find(Boolean), categories };
  }
  const sibling = menuItems.find(({ category }) => category === values.category);
  return {
    category: values.category,
    categories: LANGUAGES.map((language) => sibling?.translations?.[language]?.category),
  };
};

/** Returns the fields of saveMenuItem. A blank language falls back to the plain `name`. */
export const toMenuItemFields = (values, { menuItem, menuItems }) => {
  const { icon, price, available } = values;
  const names = listTypedTexts(values, "name");
  const { category, categories } = getCategoryTexts(values, menuItems);
  const translations = LANGUAGES.map((language, index) => [
    language,
    {
      ...(names[index] && { name: names[index] }),
      ...(categories[index] && { category: categories[index] }),
    },
  ]);
  const name = names.includes(menuItem?.name) ? menuItem.name : names.find(Boolean);
  return { name, category, icon, price, available, translations: Object.fromEntries(translations) };
};
