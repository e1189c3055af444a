export function registerSurveys() {}
