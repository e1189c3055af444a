import sanitizeHtml from "sanitize-html";
import { IMAGE_SOURCE_PATTERN, LINK_PATTERN, MENTION_ID_PATTERN } from "../../common/richText.js";

const MAX_NESTING_DEPTH = 40;
const INLINE_TAGS = ["strong", "em", "u", "s", "a", "span"];
const BLOCK_TAGS = [
  ...["p", "h2", "h3", "blockquote", "ul", "ol", "li", "br", "hr", "img"],
  ...["table", "thead", "tbody", "tr", "th", "td"],
];

const BLOCK_TAG = new RegExp(`</?(?:${BLOCK_TAGS.join("|")})\\b[^>]*>`, "g");
const ESCAPED_CHARACTERS = { "&lt;": "<", "&gt;": ">", "&quot;": '"', "&amp;": "&" };

function transformLink(tagName, { href = "" }) {
  if (!LINK_PATTERN.test(href.trim())) return { tagName: "span", attribs: {} };
  return { tagName, attribs: { href: href.trim(), target: "_blank", rel: "noopener noreferrer" } };
}

function transformImage(tagName, { src = "", alt = "" }) {
  const mediaId = IMAGE_SOURCE_PATTERN.exec(src)?.[1];
  return { tagName, attribs: mediaId ? { src: `/media/${mediaId}`, alt } : {} };
}

function transformSpan(tagName, { "data-id": userId = "" }) {
  const isMention = MENTION_ID_PATTERN.test(userId);
  return { tagName, attribs: isMention ? { "data-type": "mention", "data-id": userId } : {} };
}

const SANITIZER_OPTIONS = {
  allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
  allowedAttributes: {
    a: ["href", "target", "rel"],
    img: ["src", "alt"],
    span: ["data-type", "data-id"],
    ol: ["start"],
    th: ["colspan", "rowspan"],
    td: ["colspan", "rowspan"],
  },
  allowedSchemes: ["http", "https", "mailto", "tel"],
  nonTextTags: ["script", "style", "textarea", "option", "title", "noscript", "xmp"],
  nestingLimit: MAX_NESTING_DEPTH,
  transformTags: {
    a: transformLink,
    img: transformImage,
    span: transformSpan,
    b: "strong",
    i: "em",
    div: "p",
    // The post's title is the only first-level heading.
    h1: "h2",
    h4: "h3",
    h5: "h3",
    h6: "h3",
  },
  exclusiveFilter: ({ tag, attribs }) => tag === "img" && !attribs.src,
};

/** Reduces `html` to the allow-list. Images must come from `/media/:id`. */
export function sanitizeRichText(html) {
  return sanitizeHtml(html, SANITIZER_OPTIONS);
}

/** The text of `sanitizedHtml`, with one line for each block. */
export function extractPlainText(sanitizedHtml) {
  return sanitizedHtml
    .split(BLOCK_TAG)
    .map((block) =>
      block
        .replace(/<[^>]*>/g, "")
        .replace(/&(?:lt|gt|quot|amp);/g, (entity) => ESCAPED_CHARACTERS[entity])
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter((line) => line !== "")
    .join("\n");
}
