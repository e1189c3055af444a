import { findMatches } from "../../common/search.js";

const SNIPPET_LENGTH = 180;
const LEADING_CONTEXT_LENGTH = 40;

/** The index of the first word that starts within the context before `matchStart`. */
function findSnippetStart(text, matchStart) {
  if (matchStart <= LEADING_CONTEXT_LENGTH) return 0;
  const contextStart = matchStart - LEADING_CONTEXT_LENGTH;
  const spaceOffset = text.slice(contextStart, matchStart).search(/\s/);
  return spaceOffset === -1 ? matchStart : contextStart + spaceOffset;
}

/** One line of `text` around the first match of `search`, or its beginning if nothing matches. */
export function createSnippet(text, search) {
  const [match] = findMatches(text, search, 1);
  const start = findSnippetStart(text, match?.start ?? 0);
  const end = start + SNIPPET_LENGTH;
  const excerpt = text
    .slice(start, end)
    .replace(/\p{Surrogate}$/u, "")
    .replace(/\s+/g, " ")
    .trim();
  return `${start > 0 ? "…" : ""}${excerpt}${end < text.length ? "…" : ""}`;
}
