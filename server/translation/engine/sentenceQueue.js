import { TranslationError } from "../TranslationError.js";

export const MAX_QUEUED_REQUESTS = 500;
export const MAX_QUEUED_LENGTH = 2_000_000;
export const BATCH_LENGTH = 1500;

const sumLengths = (texts) => texts.reduce((sum, text) => sum + text.length, 0);

/** The next untranslated sentences of `request`, until they reach BATCH_LENGTH characters. */
function getNextBatch({ sentences, translations }) {
  let endIndex = translations.length;
  for (let length = 0; length < BATCH_LENGTH && endIndex < sentences.length; endIndex += 1) {
    length += sentences[endIndex].length;
  }
  return sentences.slice(translations.length, endIndex);
}

/**
 * A bounded queue in front of `translateBatch(sentences, modelNames)`. Requests run round-robin, one
 * batch each, so a long post cannot hold up a message. Background requests run when no other waits.
 */
export function createSentenceQueue(translateBatch) {
  const requests = new Set();
  let isRunning = false;

  async function runNextBatch(request) {
    try {
      request.translations.push(
        ...(await translateBatch(getNextBatch(request), request.modelNames)),
      );
    } catch (error) {
      requests.delete(request);
      return request.reject(error);
    }
    const wasQueued = requests.delete(request);
    if (request.translations.length === request.sentences.length)
      request.resolve(request.translations);
    else if (wasQueued) requests.add(request);
  }

  async function runRequests() {
    isRunning = true;
    while (requests.size > 0) {
      const queued = [...requests];
      await runNextBatch(queued.find((request) => !request.scheduling.isBackground) ?? queued[0]);
    }
    isRunning = false;
  }

  /** `scheduling.isBackground` is read before each batch, so the caller can change it later. */
  async function translateSentences(sentences, modelNames, scheduling) {
    if (sentences.length === 0) return [];
    const length = sumLengths(sentences);
    const queuedLength = sumLengths([...requests]);
    if (requests.size >= MAX_QUEUED_REQUESTS || queuedLength + length > MAX_QUEUED_LENGTH) {
      throw new TranslationError("queue_full");
    }
    return new Promise((resolve, reject) => {
      requests.add({
        sentences,
        length,
        modelNames,
        scheduling,
        translations: [],
        resolve,
        reject,
      });
      if (!isRunning) runRequests();
    });
  }

  function rejectRequests(error) {
    for (const request of requests) request.reject(error);
    requests.clear();
  }

  return { translateSentences, rejectRequests };
}
