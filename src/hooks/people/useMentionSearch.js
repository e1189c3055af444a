import { useState } from "react";
import { useDebounce } from "use-debounce";
import {
  filterMentionedPeople,
  findMentionSearch,
  matchesNameSearch,
} from "../../../common/mentions";
import { SEARCH_DEBOUNCE_MS } from "../useSearchText";
import { useCurrentUser } from "./useCurrentUser";
import { usePeople } from "./usePeople";

/** Suggests people for the "@" before `caretIndex` in `value`, a `{ text, mentions }`. */
export default function useMentionSearch({ value: { text, mentions }, caretIndex, scope }) {
  const currentUser = useCurrentUser();
  const [dismissedText, setDismissedText] = useState(null);
  const [highlight, setHighlight] = useState({ search: null, index: 0 });

  const match = findMentionSearch(text, caretIndex);
  const isCompleted = mentions.some((person) => match?.search.startsWith(`${person.displayName} `));
  const isActive = match !== null && !isCompleted && dismissedText !== text;
  const search = isActive ? match.search.trim() : "";
  const [debouncedSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const query = usePeople(debouncedSearch, scope, { enabled: isActive });
  // Until the server answers, and while offline, the results of an earlier search are narrowed here.
  const isCurrent = debouncedSearch === search && !query.isPlaceholderData;
  const results = isActive ? (query.data ?? []).filter(({ id }) => id !== currentUser.id) : [];
  const prefixMatches = results.filter((person) => matchesNameSearch(person.displayName, search));
  const people = isCurrent ? [...new Set([...prefixMatches, ...results])] : prefixMatches;
  const hasHighlight = highlight.search === search && highlight.index < people.length;
  const highlightedIndex = hasHighlight ? highlight.index : 0;

  return {
    people,
    highlightedIndex,
    dismiss: () => setDismissedText(text),
    moveHighlight(step) {
      setHighlight({ search, index: (highlightedIndex + step + people.length) % people.length });
    },
    /** Returns the value with `person` in place of the search, and the caret index after it. */
    insertMention(person) {
      const leadingText = `${text.slice(0, match.start)}@${person.displayName} `;
      const otherPeople = filterMentionedPeople(text, mentions).filter(
        ({ id }) => id !== person.id,
      );
      return {
        value: { text: leadingText + text.slice(caretIndex), mentions: [...otherPeople, person] },
        caretIndex: leadingText.length,
      };
    },
  };
}
