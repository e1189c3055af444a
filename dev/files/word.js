import { Document, Packer, Paragraph } from "docx";

/** A .docx file with one paragraph for each line of `text`. */
export function createWordFile(text) {
  const children = text.split("\n").map((line) => new Paragraph(line));
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}
