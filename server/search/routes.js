export function registerSearch() {}
