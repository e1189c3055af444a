let loadedChunk;

export async function loadLazyChunk() {
  loadedChunk = await import("./lazyChunk");
  return loadedChunk;
}

/** The exports of lazyChunk.js, or undefined until it has loaded. */
export const getLoadedChunk = () => loadedChunk;
