import { foldText } from "./text.js";

// Up to three words, so that the picker stays open across the spaces of a full name.
const MENTION_BEFORE_CARET = /(?:^|[\s(])@((?:[^\s@]{1,40}(?: [^\s@]{0,40}){0,2})?)$/;

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** Returns `{ start, search }` for the mention being typed before `caretIndex`, or null. */
export function findMentionSearch(text, caretIndex) {
  const match = MENTION_BEFORE_CARET.exec(text.slice(0, caretIndex));
  return match && { start: caretIndex - match[1].length - 1, search: match[1] };
}

const splitFoldedWords = (text) => foldText(text).split(/[\s-]+/);

/** Whether each word of `search` starts a word of `name`, ignoring letter case and accents. */
export function matchesNameSearch(name, search) {
  const nameWords = splitFoldedWords(name);
  return splitFoldedWords(search).every((word) => nameWords.some((part) => part.startsWith(word)));
}

/** Splits `text` into `{ text, isMention }` segments at each "@" plus a name of `people`. */
export function splitMentions(text, people) {
  if (people.length === 0) return [{ text, isMention: false }];
  // Longest first, so that "@Ana Pop" is not read as "@Ana".
  const names = people
    .map((person) => person.displayName)
    .sort((first, second) => second.length - first.length);
  const pattern = new RegExp(`(@(?:${names.map(escapeRegExp).join("|")}))(?![\\p{L}\\p{N}])`, "u");
  return text
    .split(pattern)
    .map((segment, index) => ({ text: segment, isMention: index % 2 === 1 }))
    .filter((segment) => segment.text !== "");
}

/** Keeps those of `people` whose mention is still in `text`. */
export function filterMentionedPeople(text, people) {
  const mentions = splitMentions(text, people).filter((segment) => segment.isMention);
  return people.filter((person) =>
    mentions.some((mention) => mention.text === `@${person.displayName}`),
  );
}
