import { useState } from "react";
import { LINK_PATTERN } from "../../../../common/richText";

function addScheme(address) {
  if (LINK_PATTERN.test(address)) return address;
  return /^[^/]+@/.test(address) ? `mailto:${address}` : `https://${address}`;
}

/** An empty `address` removes the link. With nothing selected, the address becomes the text. */
function applyLink(editor, address) {
  const chain = editor.chain().focus().extendMarkRange("link");
  if (address === "") return chain.unsetLink().run();
  const attrs = { href: addScheme(address) };
  if (!editor.state.selection.empty || editor.isActive("link")) return chain.setLink(attrs).run();
  const linkText = { type: "text", text: address, marks: [{ type: "link", attrs }] };
  return chain.insertContent([linkText, { type: "text", text: " " }]).run();
}

export default function LinkForm({ editor, labels, onClose }) {
  const [address, setAddress] = useState(editor.getAttributes("link").href ?? "");

  function submitLink(event) {
    event.preventDefault();
    applyLink(editor, address.trim());
    onClose();
  }

  return (
    <form className="editor-link" onSubmit={submitLink}>
      <input
        autoFocus
        dir="ltr"
        inputMode="url"
        autoCapitalize="none"
        aria-label={labels.linkAddress}
        placeholder={labels.linkAddress}
        value={address}
        onChange={(event) => setAddress(event.target.value)}
      />
      <button type="submit">{labels.done}</button>
    </form>
  );
}
