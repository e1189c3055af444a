"use dom";

import { EditorContent, useEditor } from "@tiptap/react";
import { useDOMImperativeHandle } from "expo/dom";
import { useEffect, useRef, useState } from "react";
import { ImageLoaderContext } from "./BodyImage";
import cleanPastedHtml from "./cleanPastedHtml";
import createEditorCss from "./editorCss";
import createExtensions from "./extensions";
import MentionList from "./MentionList";
import Toolbar from "./Toolbar";

/**
 * Runs in a web view on phones, so its properties are JSON values and asynchronous functions.
 * `searchPeople(text)` resolves to people, and `loadImage(mediaId)` to a URL that an `<img>` shows.
 */
export default function RichTextEditor({
  ref,
  html,
  contentCss,
  colors,
  labels,
  direction,
  onChange,
  onFocus,
  onAddImage,
  searchPeople,
  loadImage,
}) {
  const [suggestion, setSuggestion] = useState(null);
  const [extensions] = useState(() =>
    createExtensions({ placeholder: labels.placeholder, onSuggestion: setSuggestion }),
  );
  const hasEdited = useRef(false);
  const editor = useEditor({
    extensions,
    editorProps: {
      attributes: {
        class: "rich-text",
        role: "textbox",
        "aria-multiline": "true",
        "aria-label": labels.body,
      },
      transformPastedHTML: cleanPastedHtml,
    },
    onFocus: () => onFocus(),
    onUpdate({ editor: updatedEditor }) {
      hasEdited.current = true;
      onChange(updatedEditor.isEmpty ? "" : updatedEditor.getHTML());
    },
  });

  // A web view that the system has restarted gets its first properties, then the current ones.
  useEffect(() => {
    if (hasEdited.current) return;
    editor.chain().setMeta("addToHistory", false).setContent(html, { emitUpdate: false }).run();
  }, [editor, html]);

  useDOMImperativeHandle(
    ref,
    () => ({
      insertImages(mediaIds) {
        const nodes = mediaIds.map((id) => ({ type: "image", attrs: { src: `/media/${id}` } }));
        // The paragraph takes the caret; otherwise the next key would replace the selected image.
        editor
          .chain()
          .focus()
          .insertContent([...nodes, { type: "paragraph" }])
          .run();
      },
    }),
    [editor],
  );

  return (
    <div className="editor" dir={direction}>
      <style>{contentCss + createEditorCss(colors)}</style>
      <Toolbar editor={editor} labels={labels} onAddImage={onAddImage} />
      <ImageLoaderContext value={loadImage}>
        <EditorContent editor={editor} />
      </ImageLoaderContext>
      {suggestion && (
        <MentionList suggestion={suggestion} label={labels.mention} searchPeople={searchPeople} />
      )}
    </div>
  );
}
