export function registerTrust() {}
