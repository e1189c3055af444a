import { splitMentions } from "../../../common/mentions.js";

const MARKUP_BY_CHARACTER = { "&": "&amp;", "<": "&lt;", ">": "&gt;", "\n": "<br />" };
const CHARACTER_BY_MARKUP = { "&amp;": "&", "&lt;": "<", "&gt;": ">", "<br />": "\n" };

const escapeText = (text) => text.replace(/[&<>\n]/g, (match) => MARKUP_BY_CHARACTER[match]);

/** Writes plain `text` as HTML, so that both formats share one translation path. */
export function convertTextToHtml(text, mentionedNames) {
  const people = mentionedNames
    .filter((name) => text.includes(`@${name}`))
    .map((displayName) => ({ displayName }));
  return splitMentions(text, people)
    .map((segment) => {
      const html = escapeText(segment.text);
      return segment.isMention ? `<span data-type="mention">${html}</span>` : html;
    })
    .join("");
}

/** The inverse of `convertTextToHtml`. */
export function convertHtmlToText(html) {
  return html.replace(/<[^>]*>|&(?:amp|lt|gt);/g, (match) => CHARACTER_BY_MARKUP[match] ?? "");
}
