/** The service worker's cache of the pictures that the signed-in user has seen. */
export const THUMBNAIL_CACHE_NAME = "everyhand-thumbnails";
