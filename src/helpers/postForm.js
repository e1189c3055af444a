import dayjs from "dayjs";
import * as z from "zod/mini";
import { postInputSchema } from "../../common/newsInput";
import { extractImageIds, extractMentionIds } from "../../common/richText";

const DEFAULT_PIN_DAYS = 7;

/** `preview` and `attachments` hold stored or local files, and `bodyImages` only local ones. */
export const EMPTY_POST_VALUES = {
  channelId: null,
  title: "",
  bodyHtml: "",
  bodyImages: [],
  preview: null,
  attachments: [],
  people: [],
  pinnedUntil: null,
  mustRead: false,
  commentsEnabled: true,
};

export const getDefaultPinEnd = () =>
  dayjs().add(DEFAULT_PIN_DAYS, "day").startOf("hour").toISOString();

/** Marks a picked file as one that the outbox must upload. */
export const markAsLocal = (file) => ({ ...file, isLocal: true });

export function toPostValues(post) {
  const bodyMentionIds = extractMentionIds(post.bodyHtml);
  return {
    channelId: post.channelId,
    title: post.title,
    bodyHtml: post.bodyHtml,
    bodyImages: [],
    preview: post.previewFile,
    attachments: post.attachments,
    people: post.mentions.filter((person) => !bodyMentionIds.includes(person.id)),
    pinnedUntil: post.isPinned ? post.pinnedUntil : null,
    mustRead: post.mustRead,
    commentsEnabled: post.commentsEnabled,
  };
}

export function toPostInput({ bodyImages: _bodyImages, preview, attachments, people, ...fields }) {
  return {
    ...fields,
    preview: preview && { mediaId: preview.id },
    attachmentIds: attachments.map((file) => file.id),
    mentionedUserIds: people.map((person) => person.id),
  };
}

export const postFormSchema = z.pipe(z.transform(toPostInput), postInputSchema);

/** Replaces each file in `values` with `mapFile(file)`, and drops it if that is null. */
function mapFiles(values, mapFile) {
  return {
    ...values,
    preview: values.preview && mapFile(values.preview),
    attachments: values.attachments.map(mapFile).filter(Boolean),
    bodyImages: values.bodyImages.map(mapFile).filter(Boolean),
  };
}

/** The files that `storedPost`, which may be undefined, holds or that `queuedWrites` will upload. */
function listSubmittedFiles(storedPost, queuedWrites) {
  const queuedFiles = queuedWrites.flatMap((write) => write.files);
  if (!storedPost) return queuedFiles;
  const bodyImages = extractImageIds(storedPost.bodyHtml).map((id) => ({ id }));
  return [storedPost.previewFile, ...storedPost.attachments, ...bodyImages, ...queuedFiles].filter(
    Boolean,
  );
}

export function listLocalFiles(values) {
  const bodyImages = values.bodyImages.filter((file) => values.bodyHtml.includes(file.id));
  return [values.preview, ...values.attachments, ...bodyImages].filter((file) => file?.isLocal);
}

export function listFilesToUpload(values, storedPost, queuedWrites) {
  const submittedIds = listSubmittedFiles(storedPost, queuedWrites).map((file) => file.id);
  return listLocalFiles(values).filter((file) => !submittedIds.includes(file.id));
}

/** `values` without the content of browser files, which JSON cannot hold. */
export const serializePostValues = (values) => mapFiles(values, ({ blob: _blob, ...file }) => file);

/** Reverses `serializePostValues`. It drops a browser file whose content is nowhere. */
export function restorePostValues(values, { storedPost, queuedWrites, backupFiles }) {
  const availableFiles = [...listSubmittedFiles(storedPost, queuedWrites), ...backupFiles];
  return mapFiles(values, (file) => {
    if (!file.isLocal) return file;
    return availableFiles.find(({ id }) => id === file.id) ?? (file.uri ? file : null);
  });
}
