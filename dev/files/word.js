import { createZip } from "./zip.js";

const SCHEMAS = "http://schemas.openxmlformats.org";
const CONTENT_TYPES_XML = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>`;
const RELATIONSHIPS_XML = `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
  <Relationship Id="rId1" Type="${SCHEMAS}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
</Relationships>`;

function formatParagraph(line) {
  const escapedLine = line.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<w:p><w:r><w:t xml:space="preserve">${escapedLine}</w:t></w:r></w:p>`;
}

/** A .docx file with one paragraph for each line of `text`. */
export function createWordFile(text) {
  const paragraphs = text.split("\n").map(formatParagraph).join("");
  return createZip({
    "[Content_Types].xml": CONTENT_TYPES_XML,
    "_rels/.rels": RELATIONSHIPS_XML,
    "word/document.xml": `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${paragraphs}</w:body></w:document>`,
  });
}
