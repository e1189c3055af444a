const escapeText = (text) => text.replace(/[\\()]/g, "\\$&");

function createContentStream(pageText) {
  const [heading, ...lines] = pageText.split("\n").map(escapeText);
  const body = lines.map((line) => `(${line}) '`).join("\n");
  const content = `BT /F1 22 Tf 64 760 Td (${heading}) Tj /F1 12 Tf 20 TL T*\n${body}\nET`;
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** An A4 PDF. `text` is one page's Latin-1 text or an array of them; first lines are headings. */
export function createPdf(text = "Inspection plan") {
  const pageTexts = [text].flat();
  const getPageNumber = (index) => 4 + 2 * index;
  const pageReferences = pageTexts.map((_, index) => `${getPageNumber(index)} 0 R`);
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${pageReferences.join(" ")}] /Count ${pageTexts.length} >>`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    ...pageTexts.flatMap((pageText, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >>
       /Contents ${getPageNumber(index) + 1} 0 R >>`,
      createContentStream(pageText),
    ]),
  ];

  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return Buffer.from(`${body}${crossReferences}${trailer}\n%%EOF\n`, "latin1");
}
