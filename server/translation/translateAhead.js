const JOB_NAME = "translation.translatePost";

/** Queues the translation of a published post into its audience's languages. */
export async function translatePostAhead(transaction, jobs, postId) {
  await jobs.enqueue(transaction, JOB_NAME, { postId });
}

export function registerTranslateAhead({ jobs }) {
  jobs.register(JOB_NAME, () => {});
}
