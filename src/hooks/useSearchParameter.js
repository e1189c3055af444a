import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { SEARCH_DEBOUNCE_MS } from "./useSearchText";

/** Like `useSearchText`, with the search kept in the route parameter `q`, so that it survives a reload. */
export default function useSearchParameter() {
  const navigation = useNavigation();
  const parameterText = useRoute().params?.q ?? "";
  // Null unless the field is ahead of the parameter.
  const [typedText, setTypedText] = useState(null);
  const updateParameter = useDebouncedCallback((text) => {
    navigation.setParams({ q: text || undefined });
    setTypedText(null);
  }, SEARCH_DEBOUNCE_MS);

  function setText(text) {
    setTypedText(text);
    updateParameter(text);
  }

  return { text: typedText ?? parameterText, setText, search: parameterText.trim() };
}
