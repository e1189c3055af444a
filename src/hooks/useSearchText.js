import { useState } from "react";
import { useDebounce } from "use-debounce";

export const SEARCH_DEBOUNCE_MS = 200;

/** State of a search field. `search` is the trimmed `text` once typing pauses. */
export default function useSearchText(initialText = "") {
  const [text, setText] = useState(initialText);
  const [search] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return { text, setText, search };
}
