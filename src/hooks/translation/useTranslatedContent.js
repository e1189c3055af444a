import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import { v5 as createNameBasedId } from "uuid";
import { getBaseLanguage } from "../../../common/languages";
import { hasLetters } from "../../../common/translation";
import { translateText, translateTexts } from "../../api/translation";
import { getDeviceLanguages } from "../../libs/deviceLanguages";
import { useCurrentUser } from "../people/useCurrentUser";
import useTranslationChoice from "./useTranslationChoice";

function getTargetLanguage(user) {
  return getBaseLanguage(
    user.preferredLanguage ?? getDeviceLanguages()[0] ?? user.company.defaultLanguage,
  );
}

/** A hash keeps the original text out of the query key, which the offline copy stores. */
function useContentId(serializedContent) {
  return useMemo(
    () => serializedContent && createNameBasedId(serializedContent, createNameBasedId.URL),
    [serializedContent],
  );
}

function createTranslationQuery(contentId, { texts, html, options }) {
  return {
    queryKey: ["translation", "content", contentId],
    async queryFn() {
      const [translatedTexts, translatedHtml] = await Promise.all([
        translateTexts(texts, options),
        html && translateText(html, { ...options, format: "html" }),
      ]);
      return { texts: translatedTexts, html: translatedHtml };
    },
    // `contentId` changes with the content, so a reconnect refetches only what has failed.
    staleTime: (query) => (query.state.data ? "static" : 0),
    retry: false,
  };
}

/**
 * Translates one item, such as a post or a survey, on request or with `user.alwaysTranslate`.
 * `language` is the item's stored language, `texts` its plain strings (empty ones are skipped),
 * `html` its rich text and `mentions` the people tagged in it.
 *
 * Render `getText(original)` for each of `texts`, and `html`; both give the original until
 * `isTranslated`. Pass the whole result to `TranslateButton` or `createTranslateAction`.
 */
export default function useTranslatedContent({ language, texts = [], html, mentions = [] }) {
  const user = useCurrentUser();
  const targetLanguage = getTargetLanguage(user);
  const content = {
    texts: [...new Set(texts)].filter((text) => text && hasLetters(text)),
    html,
    options: {
      sourceLanguage: language,
      targetLanguage,
      mentionedNames: mentions.map((person) => person.displayName).filter(Boolean),
    },
  };
  const isForeignLanguage = Boolean(language) && getBaseLanguage(language) !== targetLanguage;
  const canTranslate = isForeignLanguage && (content.texts.length > 0 || Boolean(html));

  const contentId = useContentId(canTranslate ? JSON.stringify([user.id, content]) : null);
  const [choice, setChoice] = useTranslationChoice(contentId);
  const isRequested = canTranslate && (choice ?? Boolean(user.alwaysTranslate));
  // A disabled useQuery would leave a cache entry for every message that was ever rendered.
  const [query] = useQueries({
    queries: isRequested ? [createTranslationQuery(contentId, content)] : [],
  });
  const result = query?.data;
  const translationByText = new Map(
    result?.texts.map((text, index) => [content.texts[index], text]),
  );
  // Offline, only an explicit request is a failure; always-translate waits for the connection.
  const hasFailed = Boolean(query?.isError || (query?.isPaused && choice));

  function showTranslation() {
    setChoice(true);
    if (query?.isError) query.refetch();
  }

  return {
    canTranslate,
    isTranslated: Boolean(result),
    isLoading: !result && Boolean(query?.isFetching),
    hasFailed: !result && hasFailed,
    getText: (text) => translationByText.get(text) ?? text,
    html: result?.html ?? html,
    toggleTranslation: result ? () => setChoice(false) : showTranslation,
  };
}
