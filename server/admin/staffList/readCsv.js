import Papa from "papaparse";
import { IMPORT_ERRORS } from "../../../common/adminImport.js";
import { ApiError } from "../../../common/errors.js";
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from "./headerRow.js";

const DELIMITERS = [",", ";", "\t", "|"];

function decodeText(bytes, encoding) {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which lacks "Š" and "’".
    return decoder.decode(bytes, { stream: decoder.encoding === "windows-1252" });
  } catch {
    throw new ApiError(IMPORT_ERRORS.import_encoding, { encoding });
  }
}

function parseCsv(text, delimiter, options) {
  // Papa Parse reads a quote as text when a space precedes it, as in `a, "Test, Zwei"`.
  const paddedQuotedCell = new RegExp(`(?<=^|[${delimiter}]) *((?:"[^"]*")+)`, "gm");
  return Papa.parse(text.replace(paddedQuotedCell, "$1"), { delimiter, newline: "\n", ...options });
}

/** Chooses by the header row alone, because title rows and commas in names mislead a count. */
function findDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
    return { delimiter, ...findHeaderRow(parseCsv(text, delimiter, options).data) };
  });
  candidates.sort(
    (first, second) => second.fieldCount - first.fieldCount || second.cellCount - first.cellCount,
  );
  return candidates[0].delimiter;
}

/** Returns the rows of a CSV file, each a `{ number, cells }`. */
export function readCsvRows(bytes, encoding) {
  const text = decodeText(bytes, encoding).replace(/\r*\n|\r/g, "\n");
  // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL beside each letter.
  if (text.includes("\0")) throw new ApiError(IMPORT_ERRORS.import_encoding, { encoding });
  const { data, errors } = parseCsv(`${text}\n`, findDelimiter(text));
  if (errors.length > 0)
    throw new ApiError(IMPORT_ERRORS.import_quotes, { row: errors[0].row + 1 });
  return data.map((cells, index) => ({ number: index + 1, cells }));
}
