import * as z from "zod/mini";
import { ApiError, ERRORS } from "../../common/errors.js";
import { POST_STATES } from "../../common/news.js";
import { postInputSchema } from "../../common/newsInput.js";
import { hasRole } from "../../common/people.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { registerChannelRoutes } from "./channelRoutes.js";
import { registerCommentRoutes } from "./commentRoutes.js";
import { registerLikeRoutes } from "./likeRoutes.js";
import { listEditorialPosts, listFeed } from "./listQueries.js";
import { createPost, deletePost, updatePost } from "./postWrites.js";
import { registerPublicationJob } from "./publication.js";
import { findPost, findPostAccess } from "./queries.js";
import { insertOpen } from "./reachQueries.js";
import { registerReachRoutes } from "./reachRoutes.js";

const listQuerySchema = z.object({
  channelId: z.optional(idSchema),
  state: z.optional(z.enum(POST_STATES)),
});
const createSchema = z.extend(postInputSchema, { id: z.optional(idSchema) });
const updateSchema = z.partial(postInputSchema);

export function registerNews(app, services) {
  const { database } = services;
  const requirePost = async (user, postId) =>
    requireFound(await findPost(database, user.id, postId));

  async function getFeedPage({ user, query }, filter) {
    const page = parsePage(query, [z.int32(), timestampSchema, idSchema]);
    const posts = await listFeed(database, user.id, { ...filter, page });
    return buildPage(posts, page, (post) => [post.priority, post.publishAt, post.id]);
  }

  async function getEditorialPage({ user, query }, filter) {
    if (!hasRole(user, "editor")) throw new ApiError(ERRORS.forbidden);
    const page = parsePage(query, [timestampSchema, idSchema]);
    const posts = await listEditorialPosts(database, user.id, { ...filter, page });
    return buildPage(posts, page, (post) => [post.updatedAt, post.id]);
  }

  app.get("/news", async (request, response) => {
    const filter = parseInput(listQuerySchema, request.query);
    const getPage = filter.state ? getEditorialPage : getFeedPage;
    response.json(await getPage(request, filter));
  });

  app.get("/news/:id", async (request, response) => {
    const post = await requirePost(request.user, request.params.id);
    const isPrefetch = request.query.prefetch === "true";
    if (!post.isOpened && !isPrefetch) await insertOpen(database, request.user.id, post.id);
    response.json(post);
  });

  app.post("/news", requireRole("editor"), async (request, response) => {
    const postId = await createPost(services, request.user, parseInput(createSchema, request.body));
    response.status(201).json(await requirePost(request.user, postId));
  });

  // Creates or updates, so that each autosave is complete even if an earlier one was refused.
  app.put("/news/:id", requireRole("editor"), async (request, response) => {
    const { user, params } = request;
    const input = parseInput(postInputSchema, request.body);
    const isUpdate = input.version > 0 || (await findPostAccess(database, user.id, params.id));
    if (isUpdate) await updatePost(services, user, params.id, input);
    else await createPost(services, user, { ...input, id: params.id });
    response.json(await requirePost(user, params.id));
  });

  app.patch("/news/:id", async (request, response) => {
    const input = parseInput(updateSchema, request.body);
    await updatePost(services, request.user, request.params.id, input);
    response.json(await requirePost(request.user, request.params.id));
  });

  app.delete("/news/:id", async (request, response) => {
    await deletePost(services, request.user, request.params.id);
    response.sendStatus(204);
  });

  registerLikeRoutes(app, services);
  registerCommentRoutes(app, services);
  registerReachRoutes(app, services);
  registerChannelRoutes(app, services);
  registerPublicationJob(services);
}
