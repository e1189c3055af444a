export function registerNews() {}
