import useTranslatedContent from "../translation/useTranslatedContent";

export default function useMessageTranslation({ language, text, mentions }) {
  return useTranslatedContent({ language, texts: [text], mentions });
}
