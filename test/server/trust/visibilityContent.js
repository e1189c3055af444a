import assert from "node:assert/strict";
import { createCard } from "../cards/fixtures.js";
import { createGroupChat, sendMessage } from "../chats/fixtures.js";
import { createDocument, createFolder, createSubfolder } from "../documents/fixtures.js";
import { createEntry, createForm } from "../forms/fixtures.js";
import { uploadImage } from "../media/fixtures.js";
import { createPost } from "../news/fixtures.js";
import { createEvent, FUTURE_DAY } from "../planner/fixtures.js";
import { createSurvey } from "../surveys/fixtures.js";

// Each function creates one item of a scenario through the API and returns `{ probes, applyChange }`.
// A probe names the model's `rule` and one way to reach the item:
// - `path` answers 200 or 404;
// - `listedId` is in at least one of the lists at `paths`, or in none;
// - `sourceId` is the source of a notification to each of `notifiedUsers`.

const EVENTS_PATH = `/events?from=${FUTURE_DAY}T00:00:00Z&to=${FUTURE_DAY}T23:00:00Z`;

export async function assertSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  assert.ok(status < 300, `Expected status 2xx, got ${status}: ${JSON.stringify(body)}`);
}

function createAudienceChange(company, item, path) {
  const changes = { audienceGroupIds: company.getGroupIds(item.laterAudience) };
  return () => assertSuccess(company.users[item.author].patch(path, changes));
}

async function createPostItem(company, item) {
  const author = company.users[item.author];
  const channel = await company.admin.create("/channels", {
    name: "Plant news",
    audienceGroupIds: company.getGroupIds(item.audience),
    editorIds: [author.id],
  });
  const file = await author.uploadFile("post.txt", "Attachment");
  const readers = company.listInitialViewers("post", item).filter((index) => index !== item.author);
  const mentionedUserIds = company.getUserIds(readers);
  const post = await createPost(author, channel, {
    title: company.searchWord,
    attachmentIds: [file.id],
    mentionedUserIds,
  });
  const postPath = `/news/${post.id}`;
  const comment = await author.create(`${postPath}/comments`, { text: "Note", mentionedUserIds });
  return {
    probes: [
      { rule: "channel", listedId: channel.id, paths: ["/channels?scope=visible"] },
      { rule: "feedPost", listedId: post.id, paths: ["/news"] },
      { rule: "searchedPost", listedId: post.id, paths: [company.searchPath] },
      { rule: "post", path: postPath },
      { rule: "post", path: `${postPath}/comments` },
      { rule: "post", path: `/media/${file.id}` },
      { rule: "post", sourceId: post.id, notifiedUsers: readers },
      { rule: "post", sourceId: comment.id, notifiedUsers: readers },
    ],
    async applyChange() {
      await assertSuccess(author.patch(postPath, { state: item.laterState }));
      const audienceGroupIds = company.getGroupIds(item.laterAudience);
      const editorIds = company.getUserIds(item.laterEditors);
      await assertSuccess(
        company.admin.patch(`/channels/${channel.id}`, { audienceGroupIds, editorIds }),
      );
    },
  };
}

async function createDocumentItem(company, item) {
  const author = company.users[item.author];
  const parent = await createFolder(author, [], {
    audienceGroupIds: company.getGroupIds(item.parentAudience),
  });
  const folder = await createSubfolder(author, parent, {
    audienceGroupIds: company.getGroupIds(item.audience),
  });
  const document = await createDocument(author, folder, { name: `${company.searchWord}.txt` });
  return {
    probes: [
      { rule: "folder", listedId: folder.id, paths: ["/folders"] },
      { rule: "folder", path: `/folders/${folder.id}` },
      { rule: "document", listedId: document.id, paths: ["/documents"] },
      { rule: "document", listedId: document.id, paths: [company.searchPath] },
      { rule: "document", path: `/documents/${document.id}` },
      { rule: "document", path: `/media/${document.mediaId}` },
    ],
    applyChange: createAudienceChange(company, item, `/folders/${folder.id}`),
  };
}

async function createEventItem(company, item) {
  const event = await createEvent(company.users[item.author], null, {
    title: company.searchWord,
    audienceGroupIds: company.getGroupIds(item.audience),
  });
  const path = `/events/${event.id}`;
  return {
    probes: [
      { rule: "event", listedId: event.id, paths: [EVENTS_PATH] },
      { rule: "event", listedId: event.id, paths: [company.searchPath] },
      { rule: "event", path },
    ],
    applyChange: createAudienceChange(company, item, path),
  };
}

async function createSurveyItem(company, item) {
  const survey = await createSurvey(company.users[item.author], null, {
    state: item.isDraft ? "draft" : "open",
    audienceGroupIds: company.getGroupIds(item.audience),
  });
  const path = `/surveys/${survey.id}`;
  return {
    probes: [
      { rule: "survey", listedId: survey.id, paths: ["/surveys"] },
      { rule: "survey", path },
    ],
    applyChange: createAudienceChange(company, item, path),
  };
}

async function createFormItem(company, item) {
  const [owner, sender] = [company.users[item.author], company.users[item.sender]];
  // The form starts with the audience Everyone, so that any sender can submit the entry.
  const form = await createForm(owner);
  const photo = await uploadImage(sender);
  const entry = await createEntry(sender, form, { photos: [photo.id] });
  const path = `/forms/${form.id}`;
  await assertSuccess(owner.patch(path, { audienceGroupIds: company.getGroupIds(item.audience) }));
  return {
    probes: [
      { rule: "form", listedId: form.id, paths: ["/forms"] },
      { rule: "form", path },
      {
        rule: "formEntry",
        listedId: entry.id,
        paths: ["/form-entries", "/form-entries?box=received"],
      },
      { rule: "formEntry", path: `/form-entries/${entry.id}` },
      { rule: "formEntry", path: `/media/${photo.id}` },
      { rule: "formEntry", sourceId: entry.id, notifiedUsers: [item.author] },
    ],
    applyChange: createAudienceChange(company, item, path),
  };
}

async function createChatItem(company, item) {
  const author = company.users[item.author];
  const chat = await createGroupChat(
    author,
    item.members.map((index) => company.users[index]),
  );
  const file = await author.uploadFile("message.txt", "Attachment");
  const message = await sendMessage(author, chat, company.searchWord, {
    attachmentIds: [file.id],
    mentionedUserIds: company.getUserIds(item.members),
  });
  const chatPath = `/chats/${chat.id}`;
  return {
    probes: [
      { rule: "chat", listedId: chat.id, paths: ["/chats"] },
      { rule: "chat", listedId: message.id, paths: [company.searchPath] },
      { rule: "chat", path: chatPath },
      { rule: "chat", path: `${chatPath}/messages` },
      { rule: "chat", path: `/media/${file.id}` },
      { rule: "chat", sourceId: message.id, notifiedUsers: item.members },
    ],
    async applyChange() {
      const removedMembers = item.members.filter((index) => !item.laterMembers.includes(index));
      for (const userId of company.getUserIds(removedMembers)) {
        await assertSuccess(author.delete(`${chatPath}/members/${userId}`));
      }
      await assertSuccess(
        author.post(`${chatPath}/members`, { memberIds: company.getUserIds(item.laterMembers) }),
      );
    },
  };
}

async function createCardItem(company, item) {
  const card = await createCard(company.users[item.author], company.users[item.recipient], {
    visibility: item.isPublic ? "public" : "private",
  });
  return {
    probes: [
      {
        rule: "card",
        listedId: card.id,
        paths: ["/cards", "/cards?box=sent", "/cards?box=received"],
      },
      { rule: "card", path: `/cards/${card.id}` },
      { rule: "card", sourceId: card.id, notifiedUsers: [item.recipient] },
    ],
  };
}

/** The function that creates each item of a scenario's list, by the list's name. */
export const ITEM_FACTORIES = {
  posts: createPostItem,
  documents: createDocumentItem,
  events: createEventItem,
  surveys: createSurveyItem,
  forms: createFormItem,
  chats: createChatItem,
  cards: createCardItem,
};
