export function registerTranslation() {}
