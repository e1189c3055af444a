import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { filterMentionedPeople } from "../../../common/mentions";
import { countCharacters, getTextDirection } from "../../../common/text";
import useMentionSearch from "../../hooks/people/useMentionSearch";
import useColors from "../../hooks/useColors";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import IconButton from "../IconButton";
import ComposerInput, { moveCaret } from "./ComposerInput";
import MentionPanel from "./MentionPanel";
import PersonRow from "./PersonRow";

const INPUT_STYLES = {
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
};

export const EMPTY_COMPOSER_VALUE = { text: "", mentions: [] };

// A browser moves the focus to a pressed button, which closes a phone's keyboard.
const keepInputFocus = (event) => event.preventDefault();

/**
 * The input for messages and comments, with the "@" picker and the send button. `value` is
 * `{ text, mentions }`; `onSend` receives it trimmed. `scope` is that of `usePeople`.
 */
export default function Composer({
  value,
  onChange,
  onSend,
  scope,
  label,
  maxLength,
  allowsEmpty,
  startControl,
  inputRef: outerRef,
  ...inputProps
}) {
  const { t, direction: interfaceDirection } = useTranslation();
  const colors = useColors();
  const innerRef = useRef(null);
  const inputRef = outerRef ?? innerRef;
  const [caretIndex, setCaretIndex] = useState(null);
  const [insertion, setInsertion] = useState(null);
  const suggestions = useMentionSearch({
    value,
    caretIndex: caretIndex ?? value.text.length,
    scope,
  });

  const text = value.text.trim();
  const isTooLong = text.length > maxLength && countCharacters(text) > maxLength;
  const canSend = (text !== "" || allowsEmpty) && !isTooLong;

  useLayoutEffect(() => {
    if (insertion) moveCaret(inputRef.current, insertion.caretIndex);
  }, [inputRef, insertion]);

  function sendValue() {
    if (canSend) onSend({ text, mentions: filterMentionedPeople(text, value.mentions) });
  }

  function selectPerson(person) {
    const nextInsertion = suggestions.insertMention(person);
    onChange(nextInsertion.value);
    setCaretIndex(nextInsertion.caretIndex);
    setInsertion(nextInsertion);
  }

  function runKeyCommand(key) {
    const selectHighlighted = () => selectPerson(suggestions.people[suggestions.highlightedIndex]);
    const pickerCommands = {
      Enter: selectHighlighted,
      Tab: selectHighlighted,
      Escape: suggestions.dismiss,
      ArrowUp: () => suggestions.moveHighlight(-1),
      ArrowDown: () => suggestions.moveHighlight(1),
    };
    const command = (suggestions.people.length > 0 ? pickerCommands : { Enter: sendValue })[key];
    command?.();
    return command !== undefined;
  }

  return (
    <View className="bg-surface">
      {suggestions.people.length > 0 && (
        <MentionPanel onClose={suggestions.dismiss}>
          {suggestions.people.map((person, index) => (
            <PersonRow
              key={person.id}
              person={person}
              isHighlighted={index === suggestions.highlightedIndex}
              onPress={() => selectPerson(person)}
            />
          ))}
        </MentionPanel>
      )}
      {isTooLong && (
        <AppText role="alert" variant="small" tone="danger" className="px-4 pt-2">
          {t("validation.too_long", { limit: maxLength })}
        </AppText>
      )}
      <View className="flex-row items-end gap-2 p-2">
        {startControl}
        <ComposerInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          value={value.text}
          onChangeText={(nextText) => onChange({ ...value, text: nextText })}
          onSelectionChange={(event) => setCaretIndex(event.nativeEvent.selection.end)}
          onKeyCommand={runKeyCommand}
          style={INPUT_STYLES[getTextDirection(text) ?? interfaceDirection]}
          className="max-h-36 min-h-11 flex-1 rounded-3xl bg-field px-4 py-2.5 font-regular text-[16px] text-content"
          {...inputProps}
        />
        <IconButton
          isPrimary
          isDirectional
          icon={SendHorizontal}
          label={t("common.send")}
          disabled={!canSend}
          onPress={sendValue}
          onMouseDown={keepInputFocus}
        />
      </View>
    </View>
  );
}
