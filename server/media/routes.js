export function registerMedia() {}
