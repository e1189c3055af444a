export function registerDocuments() {}
