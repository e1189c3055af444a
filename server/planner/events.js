import { ApiError, ERRORS } from "../../common/errors.js";
import { canManageEvent, EVENT_ANSWERS, eventInputSchema } from "../../common/planner.js";
import { requireGroups } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { notifyUsers } from "../notifications/notify.js";
import { deleteTranslations } from "../translation/queries.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import {
  deleteEvent,
  insertEvent,
  listRespondentIds,
  lockEvent,
  updateEvent,
} from "./eventQueries.js";
import { mergeChanges } from "./items.js";

const TIME_AND_LOCATION_FIELDS = ["start", "end", "allDay", "location"];
const TRANSLATED_FIELDS = ["title", "description"];

function detectEventLanguage(event, fallbackLanguage) {
  return detectLanguage(`${event.title}\n${event.description}`, fallbackLanguage);
}

/** After the commit, makes everyone who sees one of `eventVersions` refetch their events. */
function emitEventChange(transaction, realtime, eventVersions) {
  const recipients = {
    userIds: eventVersions.map((event) => event.authorId),
    groupIds: eventVersions.flatMap((event) => event.audienceGroupIds),
  };
  transaction.afterCommit(() => realtime.emitChange(recipients, ["planner", "events"]));
}

async function lockManagedEvent(transaction, user, eventId) {
  const event = requireFound(await lockEvent(transaction, user.id, eventId));
  if (!canManageEvent(user, event)) throw new ApiError(ERRORS.forbidden);
  return event;
}

export async function createEvent(transaction, realtime, { user, input }) {
  await requireGroups(transaction, input.audienceGroupIds);
  const event = {
    ...input,
    authorId: user.id,
    language: detectEventLanguage(input, user.language),
  };
  await insertEvent(transaction, event);
  emitEventChange(transaction, realtime, [event]);
}

export async function changeEvent(transaction, realtime, { user, eventId, changes }) {
  const storedEvent = await lockManagedEvent(transaction, user, eventId);
  const { item, changedFields } = mergeChanges(eventInputSchema, storedEvent, changes);
  await requireGroups(transaction, item.audienceGroupIds);
  const language = detectEventLanguage(item, storedEvent.language ?? user.language);
  const event = await updateEvent(transaction, user.id, { ...item, language });
  emitEventChange(transaction, realtime, [storedEvent, event]);

  const changedTextFields = changedFields.filter((field) => TRANSLATED_FIELDS.includes(field));
  const replacedTexts = changedTextFields.map((field) => storedEvent[field]);
  await deleteTranslations(transaction, replacedTexts);

  if (changedFields.some((field) => TIME_AND_LOCATION_FIELDS.includes(field))) {
    await notifyUsers(transaction, realtime, {
      userIds: await listRespondentIds(transaction, eventId, EVENT_ANSWERS),
      kind: "eventMoved",
      target: { type: "event", id: eventId },
      occurrence: String(event.revision),
      actorId: user.id,
      title: event.title,
    });
  }
  return event;
}

export async function removeEvent(transaction, realtime, { user, eventId }) {
  const event = await lockManagedEvent(transaction, user, eventId);
  if (event.end > new Date()) {
    await notifyUsers(transaction, realtime, {
      userIds: await listRespondentIds(transaction, eventId, ["going", "maybe"]),
      kind: "eventCancelled",
      target: { type: "event", id: eventId },
      // A notification is visible only while its source is, so the source cannot be the event.
      source: { type: "user", id: user.id },
      occurrence: eventId,
      actorId: user.id,
      title: event.title,
    });
  }
  await deleteEvent(transaction, eventId);
  await deleteTranslations(transaction, [event.title, event.description]);
  emitEventChange(transaction, realtime, [event]);
}
