import { createZip } from "../../../dev/files/zip.js";

const SECTOR_BYTES = 512;

/** The part of a .docx, .xlsx or .pptx package that declares its type. */
export function createOpenXmlFile(mimeType) {
  const override = `<Override PartName="/main.xml" ContentType="${mimeType}.main+xml"/>`;
  return createZip({ "[Content_Types].xml": `<Types>${override}</Types>` });
}

export const createOpenDocumentFile = (mimeType) => createZip({ mimetype: mimeType });

/** The signature of a compound file, and a directory entry for the stream `streamName`. */
export function createCompoundFile(streamName) {
  const content = Buffer.alloc(2 * SECTOR_BYTES);
  content.write("d0cf11e0a1b11ae1", "hex");
  const nameBytes = content.write(`${streamName}\0`, SECTOR_BYTES, "utf16le");
  content.set([nameBytes, 0, 2], SECTOR_BYTES + 64);
  return content;
}
