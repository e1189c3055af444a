export function registerForms() {}
