import dayjs from "dayjs";
import { createPdf } from "../../files/pdf.js";
import { uploadIllustration, uploadWarehouseVideo } from "../news/media.js";
import { CHANNELS, POSTS } from "../news/posts.js";
import { TEST_USERNAMES } from "../staff.js";

const TAG_PLACEHOLDER = /\{(\w+)\}/g;
const LIKE_SHARE = 0.55;
const ACKNOWLEDGEMENT_SHARE = 0.8;
const COMMENT_INTERVAL_MINUTES = 23;

async function createChannels({ users, groupIds }) {
  const channelIds = {};
  for (const [key, { name, groups, editors }] of Object.entries(CHANNELS)) {
    const channel = await users.anke.create("/channels", {
      name,
      audienceGroupIds: groups.map((groupKey) => groupIds[groupKey]),
      editorIds: editors.map((userKey) => users[userKey].id),
    });
    channelIds[key] = channel.id;
  }
  return channelIds;
}

async function uploadPreview(author, { hasVideo, drawPreview }) {
  if (hasVideo) return { mediaId: (await uploadWarehouseVideo(author)).id };
  if (!drawPreview) return null;
  return { mediaId: (await uploadIllustration(author, "Illustration.png", drawPreview())).id };
}

async function createPost(users, channelId, sample) {
  const { title, state = "published", mustRead, commentsEnabled, pinnedDays, attachment } = sample;
  const author = users[sample.author];
  const renderTag = (_, key) =>
    `<span data-id="${users[key].id}">@${users[key].displayName}</span>`;
  const file = attachment && (await author.uploadFile(attachment[0], createPdf(attachment[1])));
  return author.create("/news", {
    channelId,
    title,
    state,
    mustRead,
    commentsEnabled,
    bodyHtml: sample.bodyHtml.replace(TAG_PLACEHOLDER, renderTag),
    preview: await uploadPreview(author, sample),
    attachmentIds: file && [file.id],
    publishAt: state === "scheduled" ? dayjs().add(3, "day").hour(6).startOf("hour") : undefined,
    pinnedUntil: pinnedDays && dayjs().add(pinnedDays, "day").startOf("hour"),
  });
}

async function createComments({ users, database }, post, comments, publishedAt) {
  for (const [index, [userKey, text]] of comments.entries()) {
    const comment = await users[userKey].create(`/news/${post.id}/comments`, {
      text: text.replace(TAG_PLACEHOLDER, (_, key) => `@${users[key].displayName}`),
      mentionedUserIds: [...text.matchAll(TAG_PLACEHOLDER)].map(([, key]) => users[key].id),
    });
    const createdAt = publishedAt.add((index + 1) * COMMENT_INTERVAL_MINUTES, "minute").toDate();
    await database.queryRows("UPDATE comments SET created_at = $2 WHERE id = $1", [
      comment.id,
      createdAt,
    ]);
    await backdateNotifications(database, comment.id, createdAt);
  }
}

function backdateNotifications(database, sourceId, createdAt) {
  return database.queryRows("UPDATE notifications SET created_at = $2 WHERE source_id = $1", [
    sourceId,
    createdAt,
  ]);
}

/** Adds a row to `table` for a fixed `share` of the post's readers, and for no test login. */
function insertReaderRows(database, table, post, share) {
  return database.queryRows(
    `INSERT INTO ${table} (post_id, user_id)
     SELECT $1, id FROM (SELECT id, cume_dist() OVER (ORDER BY md5(username || $2)) AS rank
                         FROM users WHERE can_see(id, 'post', $1) AND username <> ALL($4)) reader
     WHERE rank <= $3`,
    [post.id, post.title, share, TEST_USERNAMES],
  );
}

async function addHistory(context, post, { ageHours, readShare, comments = [] }) {
  const { database } = context;
  const publishedAt = dayjs().subtract(ageHours, "hour").subtract(post.title.length, "minute");
  await database.queryRows("UPDATE posts SET publish_at = $2, updated_at = $2 WHERE id = $1", [
    post.id,
    publishedAt.toDate(),
  ]);
  await backdateNotifications(database, post.id, publishedAt.toDate());
  await createComments(context, post, comments, publishedAt);
  await insertReaderRows(database, "post_opens", post, readShare);
  await insertReaderRows(database, "post_likes", post, readShare * LIKE_SHARE);
  if (post.mustRead) {
    await insertReaderRows(
      database,
      "post_acknowledgements",
      post,
      readShare * ACKNOWLEDGEMENT_SHARE,
    );
  }
}

/** Spreads the acknowledgements over the four hours after their post was published. */
function backdateAcknowledgements(database) {
  return database.queryRows(
    `UPDATE post_acknowledgements SET created_at = publish_at + random() * interval '4 hours'
     FROM posts WHERE posts.id = post_id`,
  );
}

export default async function loadNewsSamples(context) {
  const channelIds = await createChannels(context);
  for (const sample of POSTS) {
    const post = await createPost(context.users, channelIds[sample.channel], sample);
    if (post.state === "published") await addHistory(context, post, sample);
  }
  await backdateAcknowledgements(context.database);
}
