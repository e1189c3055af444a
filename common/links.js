import { find } from "linkifyjs";

const WEB_SCHEME = /^https?:\/\//i;
// linkifyjs takes typographic quotes and non-Latin punctuation for part of a link.
const LINK_TERMINATORS = /[“”„‘’‚«»‹›…،؟。，]/g;

/** Splits `text` into `{ text, url? }` segments. Only http and https links get a `url`. */
export function splitLinks(text) {
  if (!text.includes("://")) return [{ text }];
  const segments = [];
  let offset = 0;
  for (const { value, start, end } of find(text.replace(LINK_TERMINATORS, " "), "url")) {
    if (!WEB_SCHEME.test(value)) continue;
    if (start > offset) segments.push({ text: text.slice(offset, start) });
    segments.push({ text: value, url: value });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset) });
  return segments;
}
