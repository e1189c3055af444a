import { findPublishedPost, listAudienceLanguages } from "./queries.js";

const JOB_NAME = "translation.translatePost";
const JOB_TIMEOUT_SECONDS = 3600;

/** Queues the translation of a published post into its audience's languages. */
export async function translatePostAhead(transaction, jobs, postId) {
  await jobs.enqueue(transaction, JOB_NAME, { postId });
}

export function registerTranslateAhead({ database, jobs, logger, translator }, cachedTranslator) {
  async function listTargetLanguages(post) {
    const languages = await translator.listLanguages();
    if (!languages.some(({ code, isSource }) => isSource && code === post.language)) return [];
    const audienceLanguages = await listAudienceLanguages(database, post.audienceGroupIds);
    return audienceLanguages.filter((audienceLanguage) =>
      languages.some(({ code, isTarget }) => isTarget && code === audienceLanguage),
    );
  }

  async function translatePost(postId, targetLanguage) {
    // The post may have been edited or deleted while the previous language ran.
    const post = await findPublishedPost(database, postId);
    if (!post) return;
    const options = {
      sourceLanguage: post.language,
      targetLanguage,
      mentionedNames: [],
      isBackground: true,
    };
    const plainTexts = [post.title, post.teaser].filter(Boolean);
    await cachedTranslator.translateTexts(plainTexts, { ...options, format: "text" });
    await cachedTranslator.translateTexts([post.bodyHtml], { ...options, format: "html" });
  }

  async function runJob({ postId }) {
    const post = await findPublishedPost(database, postId);
    for (const targetLanguage of post ? await listTargetLanguages(post) : []) {
      // A failure needs no retry, because the first reader's request translates the post.
      await translatePost(postId, targetLanguage).catch((error) =>
        logger.warn({ err: error, postId, targetLanguage }, "Translation ahead failed"),
      );
    }
  }

  jobs.register(JOB_NAME, runJob, { timeoutSeconds: JOB_TIMEOUT_SECONDS });
}
