import * as z from "zod/mini";
import {
  channelSchema,
  commentSchema,
  postSchema,
  postSummarySchema,
  reachSchema,
} from "../../common/news";
import { personSchema } from "../../common/people";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";
import { fetchAllItems } from "./paging";

const channelPageSchema = createPageSchema(channelSchema);
const postPageSchema = createPageSchema(postSummarySchema);
const commentPageSchema = createPageSchema(commentSchema);
const likePageSchema = createPageSchema(z.looseObject({ person: personSchema }));
const personPageSchema = createPageSchema(personSchema);

export const fetchAllChannels = () =>
  fetchAllItems((page) =>
    sendRequest({ url: "/channels", params: { ...page, scope: "visible" } }, channelPageSchema),
  );
export const fetchPosts = (params) => sendRequest({ url: "/news", params }, postPageSchema);
export const fetchReach = (postId) => sendRequest({ url: `/news/${postId}/reach` }, reachSchema);

/** Does not count as an open: the post screen reports that itself, also for a cached post. */
export function fetchPost(postId) {
  return sendRequest({ url: `/news/${postId}`, params: { prefetch: true } }, postSchema);
}

export function fetchComments(postId, params) {
  return sendRequest({ url: `/news/${postId}/comments`, params }, commentPageSchema);
}

export function fetchLikes(postId, params) {
  return sendRequest({ url: `/news/${postId}/likes`, params }, likePageSchema);
}

export function fetchAcknowledgements(postId, params) {
  return sendRequest({ url: `/news/${postId}/acknowledgements`, params }, personPageSchema);
}
