export function registerAdmin() {}
