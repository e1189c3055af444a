import { Image } from "@tiptap/extension-image";
import { Mention } from "@tiptap/extension-mention";
import { TableKit } from "@tiptap/extension-table";
import { Placeholder } from "@tiptap/extensions";
import { ReactNodeViewRenderer } from "@tiptap/react";
import { StarterKit } from "@tiptap/starter-kit";
import BodyImage from "./BodyImage";

const MediaImageNode = Image.extend({
  parseHTML: () => [{ tag: 'img[src^="/media/"]' }],
  addInputRules: () => [],
  addNodeView: () => ReactNodeViewRenderer(BodyImage),
});

// Stored HTML has the name only as the text of the tag.
const PersonMentionNode = Mention.extend({
  addAttributes() {
    const label = {
      parseHTML: (element) => element.textContent.replace(/^@/, ""),
      rendered: false,
    };
    return { ...this.parent(), label };
  },
});

/** `onSuggestion` receives TipTap's suggestion while an "@" is being completed, and then null. */
export default function createExtensions({ placeholder, onSuggestion }) {
  const suggestion = {
    allowSpaces: true,
    allowedPrefixes: [" ", "("],
    render: () => ({
      onStart: onSuggestion,
      onUpdate: onSuggestion,
      onExit: () => onSuggestion(null),
    }),
  };
  return [
    StarterKit.configure({
      code: false,
      codeBlock: false,
      heading: { levels: [2, 3] },
      link: { openOnClick: false, defaultProtocol: "https" },
    }),
    TableKit,
    MediaImageNode,
    PersonMentionNode.configure({ suggestion }),
    Placeholder.configure({ placeholder }),
  ];
}
