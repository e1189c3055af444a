export function registerChats() {}
