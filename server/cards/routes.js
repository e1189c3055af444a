export function registerCards() {}
