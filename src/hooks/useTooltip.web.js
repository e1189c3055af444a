import { useCallback } from "react";

/** A ref that makes `text` its element's tooltip. react-native-web drops the `title` property. */
export default function useTooltip(text) {
  return useCallback((element) => element?.setAttribute("title", text), [text]);
}
