import { MAX_BULK_USERS } from "../../../common/admin.js";
import { IMPORT_ERRORS, MAX_IMPORT_COLUMNS } from "../../../common/adminImport.js";
import { ApiError } from "../../../common/errors.js";
import { normalizeCell } from "./cells.js";
import { createProblem, createTooLargeError } from "./errors.js";
import { findHeaderRow, hasContent } from "./headerRow.js";
import { listMappingProblems, suggestMapping } from "./headers.js";
import { readCsvRows } from "./readCsv.js";

const ZIP_SIGNATURE = "504b0304";
// An .xls or password-protected workbook, and a PDF.
const UNSUPPORTED_SIGNATURES = ["d0cf11e0", "25504446"];
const MAX_LABEL_LENGTH = 100;

async function readSheets(bytes, encoding) {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString("hex");
  if (UNSUPPORTED_SIGNATURES.includes(signature)) {
    throw new ApiError(IMPORT_ERRORS.import_unreadable);
  }
  if (signature === ZIP_SIGNATURE) {
    // Each file is read in a new process, and a CSV file should not wait for the workbook libraries.
    const { readWorkbookSheets } = await import("./readWorkbook.js");
    return readWorkbookSheets(bytes);
  }
  return [{ name: null, rows: readCsvRows(bytes, encoding) }];
}

/** Splits a sheet into `headers` and data `rows`, without titles, blank rows or repeated headers. */
function splitSheet({ name, rows: allRows }, hasHeader) {
  const rows = allRows.filter(({ cells }) => cells.some(hasContent));
  const { index, fieldCount } = findHeaderRow(rows.map(({ cells }) => cells));
  const headers = rows[index]?.cells ?? [];
  if (!hasHeader) return { name, fieldCount, headers: headers.map(() => ""), rows };
  const isHeader = ({ cells }) => headers.every((header, column) => cells[column] === header);
  return { name, fieldCount, headers, rows: rows.slice(index).filter((row) => !isHeader(row)) };
}

/** An unquoted separator shifts the following cells into the wrong columns. */
function markMisalignedRows(rows, headerCount) {
  // Some programs end every row except the header with a separator.
  const hasTrailingSeparators = rows.every(
    ({ cells }) => cells.length === headerCount + 1 && !hasContent(cells.at(-1)),
  );
  const maxCellCount = hasTrailingSeparators ? headerCount + 1 : headerCount;
  return rows.map((row) => ({ ...row, isMisaligned: row.cells.length > maxCellCount }));
}

function describeColumns({ headers, rows }, mapping) {
  const toLabel = (cell = "") => normalizeCell(cell).slice(0, MAX_LABEL_LENGTH);
  return headers.map((header, index) => ({
    header: toLabel(header),
    example: toLabel(rows.find(({ cells }) => hasContent(cells[index] ?? ""))?.cells[index]),
    field: mapping[index] ?? null,
  }));
}

/**
 * Reads a CSV or .xlsx staff list with the `options` of `importOptionsSchema`. Returns
 * `{ sheetNames, sheet, columns, rows, problems }`, where `problems` concern the whole file.
 */
export async function readTable(bytes, options) {
  const sheets = (await readSheets(bytes, options.encoding))
    .map((sheet) => splitSheet(sheet, options.hasHeader))
    .filter(({ rows }) => rows.length > 0);
  const candidates = sheets
    .filter(({ name }) => options.sheet === undefined || name === options.sheet)
    .sort((first, second) => second.fieldCount - first.fieldCount);
  const [sheet, nextSheet] = candidates;
  if (!sheet) throw new ApiError(IMPORT_ERRORS.import_empty);
  if (sheet.rows.length > MAX_BULK_USERS || sheet.headers.length > MAX_IMPORT_COLUMNS) {
    throw createTooLargeError();
  }

  const isAmbiguous = nextSheet?.fieldCount >= Math.min(sheet.fieldCount, 2);
  const columns = describeColumns(sheet, options.mapping ?? suggestMapping(sheet.headers));
  return {
    sheetNames: sheets.map(({ name }) => name).filter(Boolean),
    sheet: isAmbiguous ? null : sheet.name,
    columns,
    rows: markMisalignedRows(sheet.rows, sheet.headers.length),
    problems: isAmbiguous
      ? [createProblem("sheet_ambiguous")]
      : listMappingProblems(columns.map(({ field }) => field)),
  };
}
