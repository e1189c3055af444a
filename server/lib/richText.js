import sanitizeHtml from "sanitize-html";
import { ApiError, ERRORS } from "../../common/errors.js";
import { IMAGE_SOURCE_PATTERN, LINK_PATTERN, MENTION_ID_PATTERN } from "../../common/richText.js";

const MAX_NESTING_DEPTH = 40;
// The parser scans all open elements for each tag, so unlimited nesting takes quadratic time.
export const MAX_OPEN_ELEMENTS = 500;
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
};

/**
 * Reduces `html` to the allow-list. Images must come from `/media/:id`. Throws 413 when elements are
 * nested more than MAX_OPEN_ELEMENTS deep.
 */
export function sanitizeRichText(html) {
  let openElementCount = 0;
  const sanitizedHtml = sanitizeHtml(html, {
    ...SANITIZER_OPTIONS,
    onOpenTag() {
      openElementCount += 1;
      if (openElementCount > MAX_OPEN_ELEMENTS) throw new ApiError(ERRORS.too_large);
    },
    onCloseTag() {
      openElementCount -= 1;
    },
  });
  // The exclusiveFilter option would copy the whole output for each image that it removes.
  return sanitizedHtml.replaceAll("<img />", "");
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
