const LEADING_DASH = /^\s*[-–—]/u;
const SINGLE_WORD = /^\s*\p{L}+[.!?]?\s*$/u;
const REPEATED_WORD = /^(\s*)(\p{L}+)(?: \2|, \2\p{L}*)+(?=[.,!?]?\s*$)/iu;

/**
 * Removes what models add to very short `input`: a dialogue dash ("- Gracias."), and for a single
 * word a repetition ("No, no") or trailing punctuation ("Sí,").
 */
export function removeArtifacts(output, input) {
  const text = LEADING_DASH.test(input) ? output : output.replace(/^- /, "");
  if (!SINGLE_WORD.test(input)) return text;
  const word = text.replace(REPEATED_WORD, "$1$2");
  return /[.!?]/.test(input) ? word : word.replace(/[.,]$/, "");
}
