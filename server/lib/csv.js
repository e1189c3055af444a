import Papa from "papaparse";
import { replaceReservedCharacters } from "../../common/fileNames.js";
import { getBaseLanguage } from "../../common/languages.js";
import { streamDownload } from "./downloads.js";

const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
// Text that a spreadsheet converts to a number or a date, such as "00417", "1-2" or "3e5".
const NUMERIC_TEXT = /^\d[\d\s.,:/%-]*(e\d+)?$/i;
// Conversions that keep the value: a short integer, and an ISO date with an optional time.
const LOSSLESS_NUMERIC_TEXT = /^(0|[1-9]\d{0,10}|\d{4}-\d\d-\d\d( \d\d:\d\d(:\d\d)?)?)$/;

function usesDecimalComma(language) {
  return new Intl.NumberFormat(getBaseLanguage(language)).format(0.5).includes(",");
}

function needsTextMarker(text) {
  return FORMULA_START.test(text) || (NUMERIC_TEXT.test(text) && !LOSSLESS_NUMERIC_TEXT.test(text));
}

function formatCell(value, hasDecimalComma) {
  if (typeof value === "number" && hasDecimalComma) return String(value).replace(".", ",");
  // A leading tab makes the cell text and is invisible. Excel would display an apostrophe.
  return typeof value === "string" && needsTextMarker(value) ? `\t${value}` : value;
}

/**
 * Streams a CSV download for a spreadsheet in `language`. `rowBatches` is an async iterable of
 * arrays of rows. A string that a spreadsheet would evaluate or convert is prefixed with a tab.
 */
export async function sendCsv(response, { fileName, language, header, rowBatches }) {
  const hasDecimalComma = usesDecimalComma(language);
  // Excel splits a CSV at the locale's list separator, which is ";" where decimals use a comma.
  const options = { delimiter: hasDecimalComma ? ";" : ",", quotes: true };

  function formatRows(rows) {
    const cells = rows.map((row) => row.map((value) => formatCell(value, hasDecimalComma)));
    return `${Papa.unparse(cells, options)}\r\n`;
  }

  async function* generateChunks() {
    // Without the byte-order mark, Excel decodes the file with the system code page.
    yield `\uFEFF${formatRows([header])}`;
    for await (const rows of rowBatches) {
      if (rows.length > 0) yield formatRows(rows);
    }
  }

  response.attachment(replaceReservedCharacters(fileName)).type("text/csv; charset=utf-8");
  await streamDownload(response, generateChunks());
}
