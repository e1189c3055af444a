import { splitMentions } from "../../common/mentions.js";
import { applyPostInput, EMPTY_POST } from "../news/postChanges.js";
import { deleteTranslations } from "../translation/queries.js";
import {
  advanceMessageRevs,
  deleteMessageWords,
  listMentioningMessages,
  listRelatedMessageIds,
  lockMentioningPosts,
  lockMentioningRows,
  lockMessageChats,
  updatePostBody,
  updateTexts,
} from "./mentionQueries.js";

export const ERASED_DISPLAY_NAME = "Former colleague";
const ERASED_MENTION = `@${ERASED_DISPLAY_NAME}`;

/** Replaces the mentions of `names`. `otherNames` keeps "@Ana Pop" intact when "Ana" is erased. */
function replaceTextMentions(text, names, otherNames) {
  const people = [...names, ...otherNames].map((displayName) => ({ displayName }));
  const isErased = (segment) => segment.isMention && names.includes(segment.text.slice(1));
  return splitMentions(text, people)
    .map((segment) => (isErased(segment) ? ERASED_MENTION : segment.text))
    .join("");
}

/** Replaces the label of each mention element of `userId` in sanitized `html`. */
function replaceMentionElements(html, userId) {
  const startTag = `<span data-type="mention" data-id="${userId}">`;
  return html.replace(
    new RegExp(`${startTag}.*?</span>`, "gs"),
    `${startTag}${ERASED_MENTION}</span>`,
  );
}

async function rewritePosts(transaction, user) {
  for (const post of await lockMentioningPosts(transaction, user.id)) {
    const html = replaceMentionElements(post.bodyHtml, user.id);
    // An API client can also mention someone as plain text, with `mentionedUserIds`.
    const input = { title: "", bodyHtml: replaceTextMentions(html, user.names, post.otherNames) };
    const { bodyHtml, bodyText, teaser } = applyPostInput(EMPTY_POST, input, {});
    await updatePostBody(transaction, { id: post.id, bodyHtml, bodyText, teaser });
    await deleteTranslations(transaction, [post.teaser, post.bodyHtml]);
  }
}

async function rewriteTexts(transaction, { table, rows, names }) {
  const changedRows = rows.map(({ id, text, otherNames }) => ({
    id,
    text: replaceTextMentions(text, names, otherNames),
  }));
  await updateTexts(transaction, table, changedRows);
  await deleteTranslations(
    transaction,
    rows.map(({ text }) => text),
  );
}

async function rewriteTable(transaction, table, user) {
  const rows = await lockMentioningRows(transaction, table, user.id);
  await rewriteTexts(transaction, { table, rows, names: user.names });
}

async function rewriteMessages(transaction, user) {
  const messageIds = await listRelatedMessageIds(transaction, user.id);
  await lockMessageChats(transaction, messageIds);
  const rows = await listMentioningMessages(transaction, user.id, messageIds);
  await rewriteTexts(transaction, { table: "messages", rows, names: user.names });
  await deleteMessageWords(
    transaction,
    rows.map(({ id }) => id),
  );
  // This includes the user's own messages, because their cached copies embed the sender's name.
  await advanceMessageRevs(transaction, messageIds);
}

/** Replaces each mention of `user`, a `{ id, names }`, with one of ERASED_DISPLAY_NAME. */
export async function eraseMentions(transaction, user) {
  // The order of locks is that of resolving a report. Chats come last, because sending waits for them.
  await rewriteTable(transaction, "reports", user);
  await rewritePosts(transaction, user);
  await rewriteTable(transaction, "comments", user);
  await rewriteMessages(transaction, user);
}
