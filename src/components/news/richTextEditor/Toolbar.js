import { useEditorState } from "@tiptap/react";
import AtSign from "lucide-react-native/icons/at-sign";
import Bold from "lucide-react-native/icons/bold";
import Heading1 from "lucide-react-native/icons/heading-1";
import Heading2 from "lucide-react-native/icons/heading-2";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Italic from "lucide-react-native/icons/italic";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Table from "lucide-react-native/icons/table";
import TextQuote from "lucide-react-native/icons/text-quote";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import LinkForm from "./LinkForm";

// `name` is the key of the label. `command` is a TipTap command, which is called with `attributes`.
const FORMATS = [
  {
    name: "heading",
    icon: Heading1,
    type: "heading",
    attributes: { level: 2 },
    command: "toggleHeading",
  },
  {
    name: "subheading",
    icon: Heading2,
    type: "heading",
    attributes: { level: 3 },
    command: "toggleHeading",
  },
  { name: "bold", icon: Bold, type: "bold", command: "toggleBold" },
  { name: "italic", icon: Italic, type: "italic", command: "toggleItalic" },
  { name: "bulletList", icon: List, type: "bulletList", command: "toggleBulletList" },
  { name: "orderedList", icon: ListOrdered, type: "orderedList", command: "toggleOrderedList" },
  { name: "quote", icon: TextQuote, type: "blockquote", command: "toggleBlockquote" },
];
const TABLE_COMMANDS = [
  "addRowAfter",
  "addColumnAfter",
  "deleteRow",
  "deleteColumn",
  "deleteTable",
];

/** Keeps the focus, and with it a phone's keyboard, in the text. */
const preventFocusChange = (event) => event.preventDefault();

function ToolButton({ icon: Glyph, label, isPressed, onClick }) {
  return (
    <button
      type="button"
      title={label}
      aria-label={label}
      aria-pressed={isPressed}
      onMouseDown={preventFocusChange}
      onClick={() => onClick()}
    >
      {Glyph ? <Glyph size={20} aria-hidden /> : label}
    </button>
  );
}

function selectToolState({ editor }) {
  return {
    activeFormats: FORMATS.map(({ type, attributes }) => editor.isActive(type, attributes)),
    isInLink: editor.isActive("link"),
    isInTable: editor.isActive("table"),
  };
}

export default function Toolbar({ editor, labels, onAddImage }) {
  const [isLinkFormOpen, setIsLinkFormOpen] = useState(false);
  const { activeFormats, isInLink, isInTable } = useEditorState({
    editor,
    selector: selectToolState,
  });
  const runCommand = (command, argument) => editor.chain().focus()[command](argument).run();

  function startMention() {
    const isAfterWord = /\S$/.test(editor.state.selection.$from.nodeBefore?.text ?? "");
    runCommand("insertContent", { type: "text", text: isAfterWord ? " @" : "@" });
  }

  return (
    <div className="editor-toolbar">
      <div className="editor-tools">
        {FORMATS.map(({ name, icon, command, attributes }, index) => (
          <ToolButton
            key={name}
            icon={icon}
            label={labels[name]}
            isPressed={activeFormats[index]}
            onClick={() => runCommand(command, attributes)}
          />
        ))}
        <ToolButton
          icon={Link}
          label={labels.link}
          isPressed={isInLink || isLinkFormOpen}
          onClick={() => setIsLinkFormOpen(!isLinkFormOpen)}
        />
        <ToolButton icon={ImagePlus} label={labels.image} onClick={onAddImage} />
        <ToolButton icon={AtSign} label={labels.mention} onClick={startMention} />
        {!isInTable && (
          <ToolButton icon={Table} label={labels.table} onClick={() => runCommand("insertTable")} />
        )}
        <ToolButton icon={Undo2} label={labels.undo} onClick={() => runCommand("undo")} />
      </div>
      {isInTable && (
        <div className="editor-tools editor-table-tools">
          {TABLE_COMMANDS.map((command) => (
            <ToolButton key={command} label={labels[command]} onClick={() => runCommand(command)} />
          ))}
        </div>
      )}
      {isLinkFormOpen && (
        <LinkForm editor={editor} labels={labels} onClose={() => setIsLinkFormOpen(false)} />
      )}
    </div>
  );
}
