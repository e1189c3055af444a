import * as z from "zod/mini";
import { ApiError, ERRORS } from "../../common/errors.js";
import { commentInputSchema } from "../../common/newsInput.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { requireVisiblePost, runWithPost } from "./access.js";
import { findComment, listComments } from "./commentQueries.js";
import { deleteComment, saveComment } from "./commentWrites.js";
import { lockPost } from "./queries.js";

const createSchema = z.extend(commentInputSchema, { id: z.optional(idSchema) });

async function requireComment(database, { user, params }, commentId = params.commentId) {
  return requireFound(await findComment(database, user.id, { postId: params.id, commentId }));
}

export function registerCommentRoutes(app, { database, realtime }) {
  app.get("/news/:id/comments", async (request, response) => {
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const post = await requireVisiblePost(database, request.user.id, request.params.id);
    const comments = await listComments(database, request.user.id, { postId: post.id, page });
    response.json(buildPage(comments, page, (comment) => [comment.createdAt, comment.id]));
  });

  app.post("/news/:id/comments", async (request, response) => {
    const { user, params } = request;
    const { id: requestedId, ...input } = parseInput(createSchema, request.body);
    const claim = { id: requestedId, type: "comment", userId: user.id };
    const commentId = await createOnce(database, claim, async (transaction, id) => {
      await lockPost(transaction, params.id);
      const post = await requireVisiblePost(transaction, user.id, params.id);
      const storedComment = { id, mentionedUserIds: [] };
      await saveComment(transaction, realtime, { user, post, storedComment, input });
    });
    response.status(201).json(await requireComment(database, request, commentId));
  });

  app.get("/news/:id/comments/:commentId", async (request, response) => {
    response.json(await requireComment(database, request));
  });

  app.patch("/news/:id/comments/:commentId", async (request, response) => {
    const { user } = request;
    const input = parseInput(commentInputSchema, request.body);
    await runWithPost(database, request, async (transaction, post) => {
      const storedComment = await requireComment(transaction, request);
      if (storedComment.authorId !== user.id) throw new ApiError(ERRORS.forbidden);
      await saveComment(transaction, realtime, { user, post, storedComment, input });
    });
    response.json(await requireComment(database, request));
  });

  app.delete("/news/:id/comments/:commentId", async (request, response) => {
    await runWithPost(database, request, async (transaction, post) => {
      const comment = await requireComment(transaction, request);
      const canDelete = comment.authorId === request.user.id || post.canEdit;
      if (!canDelete) throw new ApiError(ERRORS.forbidden);
      await deleteComment(transaction, realtime, { post, comment });
    });
    response.sendStatus(204);
  });
}
