import { getUserStore } from "./storage";

// Mirrored in memory, so that a screen has its draft on the first render.
const draftsByKey = new Map();
let draftStore;

export async function openDrafts(session) {
  draftStore = getUserStore("drafts", session);
  for (const { key, value } of await draftStore.getValues()) draftsByKey.set(key, value);
}

export function closeDrafts() {
  draftStore = undefined;
  draftsByKey.clear();
}

export const getDraft = (key) => draftsByKey.get(key);
export const hasDrafts = () => [...draftsByKey.values()].some((value) => value !== undefined);

/** Stores unsent input under `key`; an undefined `value` removes it. */
export async function saveDraft(key, value) {
  // A screen that unmounts during sign-out must not write after the wipe.
  if (!draftStore) return;
  draftsByKey.set(key, value);
  await (value === undefined ? draftStore.remove(key) : draftStore.set(key, { key, value }));
}
