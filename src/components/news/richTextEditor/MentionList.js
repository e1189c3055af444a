import { useEffect, useEffectEvent, useRef, useState } from "react";

const SEARCH_DELAY_MS = 150;
const MAX_NAME_WORDS = 3;

function usePeopleSearch(search, searchPeople) {
  const [result, setResult] = useState({ search: null, people: [] });
  const findPeople = useEffectEvent(searchPeople);
  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const people = search.split(" ").length > MAX_NAME_WORDS ? [] : await findPeople(search);
      if (isCurrent) setResult({ search, people });
    }, SEARCH_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [search]);
  return { people: result.people, isCurrent: result.search === search };
}

/** The people picker at the caret, for TipTap's `suggestion`. */
export default function MentionList({ suggestion, label, searchPeople }) {
  const { editor, query, command, mount } = suggestion;
  const listRef = useRef(null);
  const { people, isCurrent } = usePeopleSearch(query.trim(), searchPeople);
  const [highlightedId, setHighlightedId] = useState(null);
  const highlightedIndex = Math.max(
    people.findIndex(({ id }) => id === highlightedId),
    0,
  );
  const selectPerson = (person) => command({ id: person.id, label: person.displayName });

  const handleKeyDown = useEffectEvent((event) => {
    const moveHighlight = (step) =>
      setHighlightedId(people.at((highlightedIndex + step) % people.length).id);
    const selectHighlighted = () => isCurrent && selectPerson(people[highlightedIndex]);
    const keyCommands = {
      ArrowUp: () => moveHighlight(-1),
      ArrowDown: () => moveHighlight(1),
      Enter: selectHighlighted,
      Tab: selectHighlighted,
    };
    if (people.length === 0 || event.isComposing || !keyCommands[event.key]) return;
    event.preventDefault();
    keyCommands[event.key]();
  });

  useEffect(() => mount(listRef.current), [mount]);
  useEffect(() => {
    if (!highlightedId) return;
    listRef.current.querySelector("[aria-selected=true]")?.scrollIntoView({ block: "nearest" });
  }, [highlightedId]);
  useEffect(() => {
    const element = editor.view.dom;
    const listener = (event) => handleKeyDown(event);
    // In the capture phase, so that the editor skips the keys that the list has handled.
    element.addEventListener("keydown", listener, true);
    return () => element.removeEventListener("keydown", listener, true);
  }, [editor]);

  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label={label}
      className="editor-people"
      hidden={people.length === 0}
    >
      {people.map((person, index) => (
        <div
          key={person.id}
          role="option"
          aria-selected={index === highlightedIndex}
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => selectPerson(person)}
        >
          {person.displayName}
          <small>{person.groupNames.join(" · ")}</small>
        </div>
      ))}
    </div>
  );
}
