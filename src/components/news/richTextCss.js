/** The style sheet for a body inside an element of class "rich-text", in the reader and the editor. */
export default function createRichTextCss(colors, fontScale = 1) {
  return `
    .rich-text {
      display: flow-root; color: ${colors.content}; overflow-wrap: break-word;
      font: ${16 * fontScale}px/1.6 Manrope-Medium, system-ui, sans-serif;
    }
    .rich-text :is(p, ul, ol, blockquote, table, img, hr) { margin: 0 0 0.75em; }
    .rich-text :is(p, h2, h3) { unicode-bidi: plaintext; text-align: start; }
    .rich-text :is(li, th, td, blockquote) > :last-child, .rich-text > :last-child:not(img) { margin-bottom: 0; }
    .rich-text :is(strong, h2, h3, th, [data-type="mention"]) {
      font-family: Manrope-Bold, system-ui, sans-serif; font-weight: 700; font-synthesis-weight: none;
    }
    .rich-text :is(h2, h3) { margin: 1.1em 0 0.35em; line-height: 1.35; }
    .rich-text > :is(h2, h3):first-child { margin-top: 0; }
    .rich-text h2 { font-size: 1.2em; }
    .rich-text h3 { font-size: 1.05em; }
    .rich-text :is(ul, ol) { padding: 0; padding-inline-start: 1.5em; }
    .rich-text ul { list-style: disc; }
    .rich-text ol { list-style: decimal; }
    .rich-text li, .rich-text li > p { margin-bottom: 0.25em; }
    .rich-text li::marker, .rich-text :is(a, [data-type="mention"]) { color: ${colors.brand}; }
    .rich-text a { text-decoration: underline; }
    .rich-text blockquote {
      padding-inline-start: 1em; border-inline-start: 3px solid ${colors.accent}; color: ${colors.muted};
    }
    .rich-text hr { border: 0; border-top: 1px solid ${colors.border}; }
    .rich-text img { display: block; max-width: 100%; border-radius: 12px; cursor: pointer; }
    .rich-text img:not([src]) { width: 100%; height: 160px; background: ${colors.field}; }
    .rich-text table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.94em; }
    .rich-text :is(th, td) {
      min-width: 4em; padding: 0.4em 0.75em; border: 1px solid ${colors.outline}66;
      text-align: start; vertical-align: top;
    }
    .rich-text th { background: ${colors.outline}22; }`;
}
