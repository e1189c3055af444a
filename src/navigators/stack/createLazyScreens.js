import { lazy } from "react";

/**
 * Takes `() => import("../../screens/<area>")` and returns a function from an export's name to its
 * lazy component. One import an area matters on the web: code shared by two chunks moves into the
 * first download.
 */
export default function createLazyScreens(importScreens) {
  return (name) => lazy(async () => ({ default: (await importScreens())[name] }));
}
