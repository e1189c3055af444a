import { strToU8, zipSync } from "fflate";

/** An uncompressed ZIP archive with one entry for each key of `textsByName`. */
export function createZip(textsByName) {
  const entries = Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}
