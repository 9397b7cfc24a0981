import { normalizeSearchText } from "@khazri/domain/search";
import Papa from "papaparse";
import { OperatorError } from "../support/operatorError.js";

/** The accepted headers of each column. The first is the one that messages use. */
const COLUMN_HEADERS = {
  name: ["name", "full name", "display name", "ad", "ad soyad", "имя", "фио"],
  phone: ["phone", "phone number", "mobile", "telefon", "телефон"],
  username: ["username", "login", "istifadəçi adı", "логин"],
  cardNumber: ["card number", "card", "kart", "kart nömrəsi", "карта", "номер карты"],
  balance: ["balance", "opening balance", "balans", "баланс"],
  purchasedAt: ["purchase date", "purchased at", "alış tarixi", "дата покупки"],
};

const REQUIRED_COLUMNS = ["name", "phone"];
const MONEY_COLUMNS = ["cardNumber", "balance"];

export const getColumnLabel = (column) => COLUMN_HEADERS[column][0];

/** Drops a unit in brackets and everything but letters: "Balance (AZN)" equals "balance". */
const normalizeHeader = (header) => normalizeSearchText(header).replace(/\(.*\)|\P{L}/gu, "");

const findColumn = (header) =>
  Object.keys(COLUMN_HEADERS).find((column) =>
    COLUMN_HEADERS[column].map(normalizeHeader).includes(normalizeHeader(header)),
  );

const isHeaderRow = (cells) =>
  REQUIRED_COLUMNS.every((column) => cells.map(findColumn).includes(column));

const decodeText = (bytes) => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8 text. Save the sheet as "CSV UTF-8".');
  }
};

/** Spreadsheets keep digits as text with a leading apostrophe, or as the formula ="…". */
const normalizeCell = (cell) =>
  cell
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^'|^="(.*)"$/, "$1");

const parseRows = (text) => {
  // Empty lines mislead the choice of delimiter, but they count in the row numbers.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: "greedy" }).meta;
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, "\n"), { delimiter });
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    throw new OperatorError(`Row ${quoteError.row + 1}: ${quoteError.message}.`);
  }
  return data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(normalizeCell) }));
};

const assertUsableHeader = ({ rowNumber }, columns, ignoredHeaders) => {
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new OperatorError(
      `Row ${rowNumber}: two columns hold the ${getColumnLabel(repeatedColumn)}. Remove one.`,
    );
  }
  // An unknown header may be the missing column misspelled, and ignoring it would lose money.
  const missingColumn = MONEY_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn && ignoredHeaders.length > 0) {
    throw new OperatorError(
      `Row ${rowNumber}: no column is named "${getColumnLabel(missingColumn)}", and these are ` +
        `unknown: ${ignoredHeaders.join(", ")}. Rename or remove them.`,
    );
  }
};

/**
 * Returns `{ ignoredHeaders, rows }`. A row is `{ rowNumber, fields, strayCells }`, numbered as in
 * the spreadsheet; `strayCells` are its values under no header.
 */
export const parseMemberTable = (bytes) => {
  const allRows = parseRows(decodeText(bytes));
  const header = allRows.find(({ cells }) => isHeaderRow(cells));
  if (!header) {
    throw new OperatorError('No header row has the columns "name" and "phone".');
  }
  const columns = header.cells.map(findColumn);
  const ignoredHeaders = header.cells.filter((cell, index) => cell && !columns[index]);
  assertUsableHeader(header, columns, ignoredHeaders);

  const rows = allRows
    .slice(header.rowNumber)
    .filter(({ cells }) => cells.some(Boolean))
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      fields: Object.fromEntries(
        Object.keys(COLUMN_HEADERS).map((column) => [column, cells[columns.indexOf(column)] ?? ""]),
      ),
      strayCells: cells.filter((cell, index) => cell && !header.cells[index]),
    }));
  return { ignoredHeaders, rows };
};
