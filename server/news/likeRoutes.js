import { idSchema, timestampSchema } from "../../common/validation.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { requirePublished, requireVisiblePost, runWithPost } from "./access.js";
import { deleteLike, getLikeCount, insertLike, listLikes } from "./likeQueries.js";

export function registerLikeRoutes(app, { database }) {
  app.put("/news/:id/like", async (request, response) => {
    const likeCount = await runWithPost(database, request, async (transaction, post) => {
      requirePublished(post);
      await insertLike(transaction, request.user.id, post.id);
      return getLikeCount(transaction, post.id);
    });
    response.json({ isLiked: true, likeCount });
  });

  app.delete("/news/:id/like", async (request, response) => {
    const likeCount = await runWithPost(database, request, async (transaction, post) => {
      await deleteLike(transaction, request.user.id, post.id);
      return getLikeCount(transaction, post.id);
    });
    response.json({ isLiked: false, likeCount });
  });

  app.get("/news/:id/likes", async (request, response) => {
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const post = await requireVisiblePost(database, request.user.id, request.params.id);
    const likes = await listLikes(database, post.id, page);
    response.json(buildPage(likes, page, (like) => [like.createdAt, like.id]));
  });
}
