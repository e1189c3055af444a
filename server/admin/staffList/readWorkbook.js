import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { IMPORT_ERRORS, MAX_UNPACKED_MEGABYTES } from "../../../common/adminImport.js";
import { ApiError } from "../../../common/errors.js";
import { createTooLargeError } from "./errors.js";

/** Unpacks the XML parts. fflate never writes past a part's declared size, so the sum is a bound. */
function unpackParts(bytes) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024) throw createTooLargeError();
      return true;
    },
  });
}

/** Retypes error cells as text. The reader returns "#N/A" as empty, which would clear groups. */
function exposeErrorCells([name, content]) {
  if (!name.includes("worksheets/")) return [name, content];
  return [name, strToU8(strFromU8(content).replace(/(<(?:\w+:)?c [^<>]*\bt=)"e"/g, '$1"str"'))];
}

/** The most digits to which a number format such as "00000" pads; the reader ignores formats. */
function findPaddedLength(parts) {
  const styles = parts["xl/styles.xml"] ? strFromU8(parts["xl/styles.xml"]) : "";
  return Math.max(
    0,
    ...[...styles.matchAll(/formatCode="(00+)"/g)].map(([, zeros]) => zeros.length),
  );
}

function formatValue(value) {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? "#NUM!") : String(value ?? "");
}

function toRow(values, index, paddedLength) {
  const isConverted = (value) =>
    value instanceof Date ||
    (typeof value === "number" &&
      (!Number.isSafeInteger(value) || String(value).length < paddedLength));
  return {
    number: index + 1,
    cells: values.map(formatValue),
    convertedIndexes: [...values.keys()].filter((column) => isConverted(values[column])),
  };
}

/**
 * Returns the sheets of an .xlsx file as `{ name, rows }`. A row is `{ number, cells,
 * convertedIndexes }`; the last lists the cells whose text may differ from what Excel shows.
 */
export async function readWorkbookSheets(bytes) {
  try {
    const parts = unpackParts(bytes);
    const paddedLength = findPaddedLength(parts);
    // The reader has no size limit of its own, so it gets only the parts that were counted.
    const archive = zipSync(Object.fromEntries(Object.entries(parts).map(exposeErrorCells)), {
      level: 0,
    });
    const sheets = await readExcelFile(Buffer.from(archive.buffer));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((values, index) => toRow(values, index, paddedLength)),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(IMPORT_ERRORS.import_unreadable);
  }
}
