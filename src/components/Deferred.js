import { useDeferredValue } from "react";

/** Renders a change of `children` only after the rest of the same update has been painted. */
export default function Deferred({ children }) {
  return useDeferredValue(children);
}
