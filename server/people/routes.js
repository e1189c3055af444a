import * as z from "zod/mini";
import { profileInputSchema } from "../../common/people.js";
import { idSchema, parseInput, searchSchema } from "../../common/validation.js";
import { requireVisible } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { setHeldImage } from "../media/holders.js";
import { findCurrentUser, findPerson, listPeople, updateProfile } from "./queries.js";

const PEOPLE_SORT_KEY = [z.string(), idSchema];

const peopleQuerySchema = z.object({
  q: searchSchema,
  postId: z.optional(idSchema),
  channelId: z.optional(idSchema),
  chatId: z.optional(idSchema),
});

const MEDIA_PATH = "/media/";
const photoUrlSchema = z.pipe(
  z.string().check(
    z.startsWith(MEDIA_PATH),
    z.overwrite((url) => url.slice(MEDIA_PATH.length)),
  ),
  idSchema,
);
const profileRequestSchema = z.extend(profileInputSchema, { photoUrl: z.nullish(photoUrlSchema) });

/** The data model names the photo by `photoUrl`; `photoId` wins when a body has both. */
function parseProfileChanges(body) {
  const { photoUrl: photoId, ...changes } = parseInput(profileRequestSchema, body);
  return { photoId, ...changes };
}

function getMentionEntity({ postId, channelId, chatId }) {
  if (postId) return { type: "post", id: postId };
  if (channelId) return { type: "channel", id: channelId };
  if (chatId) return { type: "chat", id: chatId };
  return undefined;
}

export function registerPeople(app, { database, realtime }) {
  app.get("/me", async (request, response) => {
    response.json(await findCurrentUser(database, request.user.id));
  });

  app.patch("/me", async (request, response) => {
    const changes = parseProfileChanges(request.body);
    const userId = request.user.id;
    await database.runTransaction(async (transaction) => {
      if (changes.photoId !== undefined) {
        const holder = { type: "user", id: userId };
        await setHeldImage(transaction, {
          holder,
          mediaId: changes.photoId,
          userId,
          path: "photoId",
        });
      }
      await updateProfile(transaction, userId, changes);
    });
    realtime.emitChange({ userIds: [userId] }, ["me"]);
    response.json(await findCurrentUser(database, userId));
  });

  app.get("/people", async (request, response) => {
    const query = parseInput(peopleQuerySchema, request.query);
    const page = parsePage(request.query, PEOPLE_SORT_KEY);
    const entity = getMentionEntity(query);
    if (entity) await requireVisible(database, request.user.id, entity);
    const people = await listPeople(database, { search: query.q, entity, page });
    response.json(buildPage(people, page, (person) => [person.sortKey, person.id]));
  });

  app.get("/people/:id", async (request, response) => {
    response.json(requireFound(await findPerson(database, request.params.id)));
  });
}
