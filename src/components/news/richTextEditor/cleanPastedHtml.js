const WORD_LIST_STYLE = /mso-list:\s*(l\d+)\s+level([1-9])/i;
const WORD_MARKER_STYLE = /mso-list:\s*ignore/i;
const NUMBERED_MARKER = /^\(?(\d+|[a-z]+[.)])/i;

/** Removes the bullet or number that Word writes as text, and returns that text. */
function removeListMarker(paragraph) {
  const marker = [...paragraph.querySelectorAll("span[style]")].find((span) =>
    WORD_MARKER_STYLE.test(span.getAttribute("style")),
  );
  marker?.remove();
  return marker?.textContent.trim() ?? "";
}

/** Word has no list elements: each item is a paragraph whose style names its list and level. */
function convertWordLists(document) {
  let openLists = [];
  let openListId;
  for (const paragraph of document.querySelectorAll("p[style]")) {
    const [, listId, level] = WORD_LIST_STYLE.exec(paragraph.getAttribute("style")) ?? [];
    if (!listId) continue;
    const isNewList = level === "1" && listId !== openListId;
    if (isNewList || paragraph.previousElementSibling !== openLists[0]) {
      openLists = [];
      openListId = listId;
    }

    const marker = removeListMarker(paragraph);
    openLists = openLists.slice(0, Number(level));
    if (openLists.length < Number(level)) {
      const list = document.createElement(NUMBERED_MARKER.test(marker) ? "ol" : "ul");
      if (openLists.length === 0) paragraph.before(list);
      else openLists.at(-1).lastElementChild.append(list);
      // An item may skip levels; they all share its list.
      while (openLists.length < Number(level)) openLists.push(list);
    }
    openLists.at(-1).appendChild(document.createElement("li")).append(paragraph);
  }
}

function renameElements(document, selector, tagName) {
  for (const element of document.querySelectorAll(selector)) {
    const replacement = document.createElement(tagName);
    replacement.append(...element.childNodes);
    element.replaceWith(replacement);
  }
}

function removeSpacerParagraphs(document) {
  for (const paragraph of document.querySelectorAll("p.MsoNormal")) {
    if (paragraph.textContent.trim() === "") paragraph.remove();
  }
}

/** Restores the structure of pasted `html`. The editor's schema then drops fonts and colours. */
export default function cleanPastedHtml(html) {
  // ProseMirror's own clipboard may hold bare table cells, which parsing here would destroy.
  if (html.includes("data-pm-slice")) return html;
  const document = new DOMParser().parseFromString(html, "text/html");
  convertWordLists(document);
  renameElements(document, "h1, p.MsoTitle", "h2");
  renameElements(document, "h4, h5, h6", "h3");
  removeSpacerParagraphs(document);
  return document.body.innerHTML;
}
