const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";

export const IMAGE_SOURCE_PATTERN = new RegExp(`^/media/(${UUID})(?:\\?size=\\w+)?$`);
export const MENTION_ID_PATTERN = new RegExp(`^${UUID}$`);
export const LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)\S/i;

// Sanitized HTML escapes "<" in text and attributes, and has `src` as an image's first attribute.
const IMAGE_TAG = new RegExp(`<img src="/media/(${UUID})"`, "g");
const MENTION_TAG = new RegExp(`<span [^<>]*?data-id="(${UUID})"`, "g");

function extractIds(html, pattern) {
  return [...new Set(Array.from(html.matchAll(pattern), (match) => match[1]))];
}

/** The media ids of the images in sanitized `html`. */
export const extractImageIds = (html) => extractIds(html, IMAGE_TAG);

/** The ids of the users who are tagged in sanitized `html`. */
export const extractMentionIds = (html) => extractIds(html, MENTION_TAG);

/** Replaces the `src` attribute of each image in sanitized `html` with `getAttribute(mediaId)`. */
export function replaceImageSources(html, getAttribute) {
  return html.replace(IMAGE_TAG, (tag, mediaId) => `<img ${getAttribute(mediaId)}`);
}
